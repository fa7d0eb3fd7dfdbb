const { default: DefaultSequencer } = require('@jest/test-sequencer');

const isEntryPointTest = ({ path }) => path.endsWith('productionEntry.test.tsx');

/**
 * The entry point's test transforms the whole app, once for each platform. Running both first keeps
 * the workers from transforming the same files at the same time.
 */
module.exports = class EntryPointSequencer extends DefaultSequencer {
  sort(tests) {
    const otherTests = tests.filter((test) => !isEntryPointTest(test));
    return [...tests.filter(isEntryPointTest), ...super.sort(otherTests)];
  }
};
