// Usage: npm run simulate:sync -- [--seeds 1000] [--first-seed 1] [--concurrency 4]
import { parseArgs } from 'node:util';

import { startSimulation } from '../integration/simulation/runSimulation';

const { values: options } = parseArgs({
  options: {
    seeds: { type: 'string', default: '1000' },
    'first-seed': { type: 'string', default: '1' },
    concurrency: { type: 'string', default: '4' },
  },
});

async function simulateSync() {
  const seedCount = Number(options.seeds);
  const remainingSeeds = Array.from({ length: seedCount }, (_, index) => Number(options['first-seed']) + index);
  const simulation = await startSimulation();
  let failureCount = 0;
  let versionCount = 0;

  async function runRemainingSeeds() {
    for (let seed = remainingSeeds.shift(); seed !== undefined; seed = remainingSeeds.shift()) {
      try {
        const seedVersionCount = await simulation.runSeed(seed);
        versionCount += seedVersionCount;
      } catch (error) {
        failureCount += 1;
        console.error(`Seed ${seed}: ${error.message}`);
      }
      if (seed % 100 === 0) console.log(`Finished seed ${seed}.`);
    }
  }

  try {
    await Promise.all(Array.from({ length: Number(options.concurrency) }, runRemainingSeeds));
  } finally {
    await simulation.stop();
  }
  console.log(`${failureCount} of ${seedCount} seeds failed. The others committed ${versionCount} record versions.`);
  if (failureCount > 0) process.exitCode = 1;
}

void simulateSync();
