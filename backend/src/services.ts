import type { MailSender, SmsSender } from './messaging/senders';

/** What an entry point hands in. */
export interface Services {
  mail: MailSender;
  sms?: SmsSender;
}

export const SERVICES = Symbol('services');
