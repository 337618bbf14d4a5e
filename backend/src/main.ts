import { readReleaseSettings, SettingsError } from './common/settings';
import { smtpMailSender } from './messaging/smtp';
import { createWorkerPainter } from './paint-styles/worker-painter';
import { start } from './start';

async function main(): Promise<void> {
  const { SMTP_URL, MAIL_FROM } = readReleaseSettings();
  await start({ mail: smtpMailSender(SMTP_URL, MAIL_FROM), painter: createWorkerPainter() });
}

main().catch((error: unknown) => {
  console.error(error instanceof SettingsError ? error.message : error);
  process.exit(1);
});
