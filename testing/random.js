const { createHash } = require('node:crypto');

/** A repeatable stand-in for Math.random. */
exports.seededRandom = (seed) => {
  let count = 0;
  return () => createHash('sha1').update(`${seed}:${count++}`).digest().readUInt32BE() / 2 ** 32;
};
