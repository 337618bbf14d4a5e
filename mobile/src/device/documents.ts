import { File, Paths } from 'expo-file-system';
import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import type { Documents } from './types';

/** How iOS reports a print dialog that was closed without printing. */
function isCancelledPrint(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ERR_PRINT_INCOMPLETE';
}

export const documents: Documents = {
  async print(html) {
    try {
      await printAsync({ html });
    } catch (error) {
      if (!isCancelledPrint(error)) throw error;
    }
  },
  async share({ name, mimeType, text }) {
    const file = new File(Paths.cache, name);
    file.write(text);
    await shareAsync(file.uri, { mimeType, dialogTitle: name });
  },
};
