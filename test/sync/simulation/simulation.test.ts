import { RULES } from '@paintjar/core';
import { startServer } from '../../support/server';
import { realAccount } from './realAccount';
import { Simulation, type Tally } from './simulation';

const seeds = (count: number) => Array.from({ length: count }, (_, at) => at + 1);

const FAULTS = [
  'lost requests',
  'lost replies',
  'repeated requests',
  'batches refused whole',
  'ended sessions',
  'lost cursors',
  'clock skews',
  'failed saves',
  'crashes',
];

describe('with the in-memory server', () => {
  const tally: Tally = {};
  const failures: Record<number, unknown> = {};

  beforeAll(async () => {
    for (const seed of seeds(60)) await new Simulation(seed, tally).run().catch((error) => (failures[seed] = error));
  }, 300_000);

  it('three phones end equal to the server for every seed', () => {
    expect(failures).toEqual({});
  });

  it('applies every kind of change', () => {
    expect(Object.keys(RULES).filter((kind) => !tally[`applied ${kind}`])).toEqual([]);
  });

  it('injects every kind of fault', () => {
    expect(FAULTS.filter((fault) => !tally[fault])).toEqual([]);
  });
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
