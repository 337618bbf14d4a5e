import { networkInterfaces } from 'node:os';
import { createWorkerPainter } from '@paintjar/backend/src/paint-styles/worker-painter';
import { start } from '@paintjar/backend/src/start';
import { NoDatabaseError } from '../../test/support/postgres';
import { signIn } from '../../test/support/signIn';
import { DEMO_EMAIL, DEMO_PIN, seedDemoFamily } from './demo/seedDemoFamily';
import { prepareDevDatabase } from './devDatabase';
import { Inbox } from './inbox';
import { serveInbox } from './inboxPage';

const EVERY_INTERFACE = '0.0.0.0';

function wifiAddress(): string | undefined {
  if (process.env.HOST !== EVERY_INTERFACE) return undefined;
  const interfaces = Object.values(networkInterfaces()).flat();
  return interfaces.find((found) => found?.family === 'IPv4' && !found.internal)?.address;
}

async function main(): Promise<void> {
  process.env.DATABASE_URL = await prepareDevDatabase();
  process.env.JWT_SECRET ||= 'for-development';
  process.env.HOST ||= EVERY_INTERFACE;

  const inbox = new Inbox();
  const services = { mail: inbox.sender('Mail'), sms: inbox.sender('SMS'), painter: createWorkerPainter() };
  // Every restart signs the demo family in, which would soon use up its codes.
  const plenty = { points: 1000, duration: 3600 };
  const signInLimits = { codesPerAddress: plenty, codesPerCaller: plenty };
  const { port } = await start(services, { corsOrigin: true, logLevel: 'warn', signInLimits });
  const apiUrl = `http://127.0.0.1:${port}`;
  const inboxUrl = await serveInbox(inbox, port + 1);

  await seedDemoFamily({ apiUrl, signIn: (email: string) => signIn(apiUrl, email, (to) => inbox.takeCode(to)) });
  inbox.onDelivery = ({ channel, to, code }) => console.log(`${channel} to ${to}: the code is ${code}`);

  const wifi = wifiAddress();
  console.log(`
  API         ${apiUrl}${wifi ? ` (from a phone: http://${wifi}:${port})` : ''}
  API docs    ${apiUrl}/docs
  Inbox       ${inboxUrl}
  Test login  ${DEMO_EMAIL}, then the code that appears here and in the inbox
  Parent PIN  ${DEMO_PIN}
`);
}

main().catch((error: unknown) => {
  console.error(error instanceof NoDatabaseError ? error.message : error);
  process.exit(1);
});
