import type { SmsSender } from '@paintjar/backend/src/messaging/senders';
import { codeIn } from '../../test/support/signIn';

const KEPT_MESSAGES = 30;

export interface Delivery {
  to: string;
  channel: 'Mail' | 'SMS';
  code: string;
  receivedAt: Date;
}

/** Stands in for mail and SMS: nothing leaves this machine. */
export class Inbox {
  /** Newest first. */
  deliveries: Delivery[] = [];
  onDelivery?: (delivery: Delivery) => void;

  sender(channel: Delivery['channel']): SmsSender {
    return {
      send: ({ to, text }) => {
        const delivery = { channel, to, code: codeIn(text), receivedAt: new Date() };
        this.deliveries = [delivery, ...this.deliveries].slice(0, KEPT_MESSAGES);
        this.onDelivery?.(delivery);
        return Promise.resolve();
      },
    };
  }

  /** Removes the message too, so that the page does not offer a code that is used up. */
  takeCode(address: string): string {
    const newest = this.deliveries.find(({ to }) => to === address);
    if (!newest) throw new Error(`No code was sent to ${address}`);
    this.deliveries = this.deliveries.filter((delivery) => delivery !== newest);
    return newest.code;
  }
}
