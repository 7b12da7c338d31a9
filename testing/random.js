const { createHash } = require('node:crypto');

/** Like Math.random, but repeatable. */
exports.seededRandom = (seed) => {
  let count = 0;
  return () => createHash('sha1').update(`${seed}:${count++}`).digest().readUInt32BE() / 2 ** 32;
};
