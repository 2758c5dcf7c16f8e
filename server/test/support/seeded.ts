import fc from 'fast-check';

fc.configureGlobal({ seed: 20_260_608, numRuns: 300 });
