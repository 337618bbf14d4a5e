import { startServer } from '../../support/server';
import { realAccount } from './realAccount';
import { Simulation, type Tally } from './simulation';

const seeds = (count: number) => Array.from({ length: count }, (_, at) => at + 1);

it.each(seeds(40))('three phones end equal to the in-memory server with seed %i', async (seed) => {
  const tally: Tally = {};
  await new Simulation(seed, tally).run();
  expect(tally['changes applied'] + tally['changes that need attention']).toBeGreaterThan(0);
});

it('runs the same way twice with one seed', async () => {
  const tallies: Tally[] = [{}, {}];
  for (const tally of tallies) await new Simulation(7, tally).run();
  expect(tallies[0]).toEqual(tallies[1]);
});

it('three phones end equal to the real server', async () => {
  const server = await startServer();
  const tally: Tally = {};
  try {
    for (const seed of seeds(5)) await new Simulation(seed, tally, await realAccount(server, seed)).run();
  } finally {
    await server.stop();
  }
  expect(tally['changes applied']).toBeGreaterThan(50);
});
