import type { MailSender, SmsSender } from './messaging/senders';
import type { Painter } from './paint-styles/painter.interface';

/** What an entry point hands in. */
export interface Services {
  mail: MailSender;
  sms?: SmsSender;
  painter: Painter;
}

export const SERVICES = Symbol('services');
