export interface Sms {
  to: string;
  text: string;
}

export interface Mail extends Sms {
  subject: string;
}

/** Rejects when the message was not accepted for delivery. */
export interface Sender<Message> {
  send(message: Message): Promise<void>;
}

export type MailSender = Sender<Mail>;
export type SmsSender = Sender<Sms>;
