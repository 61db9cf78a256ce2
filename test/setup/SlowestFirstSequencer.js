const path = require('node:path');
const {default: Sequencer} = require('@jest/test-sequencer');

const PRIORITY_BY_DIRECTORY = {
  smoke: 3,
  acceptance: 2,
  contract: 1,
  simulation: 1,
};

function getPriority(test) {
  return PRIORITY_BY_DIRECTORY[path.basename(path.dirname(test.path))] ?? 0;
}

/**
 * Without timings from an earlier run, Jest orders files by size. It would start
 * the smoke test's Metro build late, and every other worker would wait for it.
 */
module.exports = class SlowestFirstSequencer extends Sequencer {
  sort(tests) {
    return super
      .sort(tests)
      .sort((first, second) => getPriority(second) - getPriority(first));
  }
};
