import { parseArgs } from 'node:util';
import { startServer } from '../../support/server';
import { realAccount } from './realAccount';
import { Simulation, type Tally } from './simulation';

const { values } = parseArgs({
  options: {
    seeds: { type: 'string', default: '1000' },
    first: { type: 'string', default: '1' },
    real: { type: 'boolean', default: false },
  },
});

async function main() {
  const seeds = Array.from({ length: Number(values.seeds) }, (_, at) => Number(values.first) + at);
  const tally: Tally = {};
  const server = values.real ? await startServer() : undefined;
  let failures = 0;
  for (const seed of seeds) {
    try {
      await new Simulation(seed, tally, server && (await realAccount(server, seed))).run();
    } catch (error) {
      failures += 1;
      console.error(`Seed ${seed} failed:`, error);
    }
    if (seed % 500 === 0) console.log(`Seed ${seed} is done`);
  }
  await server?.stop();
  console.table(Object.fromEntries(Object.entries(tally).sort()));
  console.log(`${seeds.length - failures} of ${seeds.length} seeds passed`);
  process.exitCode = failures > 0 ? 1 : 0;
}

void main();
