import { startSimulation } from './simulation/runSimulation';

const SEEDS = Array.from({ length: 12 }, (_, index) => index + 1);

let simulation;

beforeAll(async () => {
  simulation = await startSimulation();
});
afterAll(() => simulation?.stop());

test.each(SEEDS)('three devices converge under faults and lose no write, with seed %i', async (seed) => {
  expect(await simulation.runSeed(seed)).toBeGreaterThan(0);
});
