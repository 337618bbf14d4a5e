import { createTransport } from 'nodemailer';
import type { MailSender } from './senders';

/** A parent is waiting on the sign-in screen, and nodemailer's own timeouts run to minutes. */
const TIMEOUT_MS = 8000;

export function smtpMailSender(url: string, from: string): MailSender {
  const transport = createTransport({
    url,
    dnsTimeout: TIMEOUT_MS,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });
  return {
    async send({ to, subject, text }): Promise<void> {
      await transport.sendMail({ from, to: { name: '', address: to }, subject, text });
    },
  };
}
