const { startTestEmulators } = require('../../../dev/emulators/startEmulators');

module.exports = async function setUpEmulators() {
  globalThis.emulators = await startTestEmulators();
};
