import path from 'node:path';
import type { Change } from '@paintjar/core';
import type { AllRows } from '../../../core/test/memoryLedger';
import type { AttentionItem } from '../../../mobile/src/sync/attention';

export const FIXTURES_DIRECTORY = path.resolve(__dirname, '../../fixtures');

/** `phone.json`: every entry of the phone's two stores. */
export interface PhoneSnapshot {
  storage: Record<string, string>;
  secrets: Record<string, string>;
}

/** `expected.json`: what the server and the phone reported when the fixture was written. */
export interface ExpectedContents {
  email: string;
  userId: string;
  imageBase64: string;
  serverRows: AllRows;
  phoneRows: AllRows;
  queuedChanges: Change[];
  attention: AttentionItem[];
}

export function getFixturePaths(fixtureName: string) {
  const directory = path.join(FIXTURES_DIRECTORY, fixtureName);
  return {
    directory,
    database: path.join(directory, 'database.sql'),
    phone: path.join(directory, 'phone.json'),
    expected: path.join(directory, 'expected.json'),
  };
}
