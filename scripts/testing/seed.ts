import fc from 'fast-check';

fc.configureGlobal({ seed: 7700, numRuns: 200 });
