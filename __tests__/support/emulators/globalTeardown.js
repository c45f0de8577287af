module.exports = async function tearDownEmulators() {
  await globalThis.emulators.stop();
};
