import type { Mail } from '../messaging/senders';
import { CODE_MINUTES } from './sign-in-limits';

/** A code also resets the parent PIN, so it stands below all that a notification would show to a child. */
export function codeMessage(to: string, code: string): Mail {
  const paragraphs = [
    'Hello,',
    'Someone asked Paintjar for a code, to sign in to your family or to choose a new parent PIN.',
    'If that was not you, there is nothing to do. Nobody gets in without the code, and we will never ask you for it.',
    'The code is for grown-ups only. It stands at the end of this message, where a notification does not show it.',
    `It works once, within ${CODE_MINUTES} minutes. Type it into the app:`,
    code,
  ];
  return { to, subject: 'Your Paintjar code', text: `${paragraphs.join('\n\n')}\n` };
}
