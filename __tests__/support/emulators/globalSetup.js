const { startTestEmulators } = require('../../../dev/emulators/startEmulators');

module.exports = async function setUpEmulators() {
  // In a run this short, the JVM's optimizing compiler costs more CPU time than it saves.
  process.env.JAVA_TOOL_OPTIONS ??= '-XX:TieredStopAtLevel=1 -XX:+UseSerialGC';
  globalThis.emulators = await startTestEmulators();
};
