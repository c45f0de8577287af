const { transformSync } = require('esbuild');

/** Converts Firestore's React Native build to CommonJS. Babel is slow on a file of that size. */
module.exports = { process: source => transformSync(source, { format: 'cjs' }) };
