import { Directory, File, Paths } from 'expo-file-system';
import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import type { Documents } from './types';

/** How iOS reports a print dialog that was closed without printing. */
function isCancelledPrint(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ERR_PRINT_INCOMPLETE';
}

// The receiving app may read a file after `shareAsync` resolves, so files stay here until sign-out.
function getShareDirectory(): Directory {
  return new Directory(Paths.cache, 'shared');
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
    const directory = getShareDirectory();
    directory.create({ idempotent: true });
    const file = new File(directory, name);
    file.write(text);
    await shareAsync(file.uri, { mimeType, dialogTitle: name });
  },
  clearSharedFiles() {
    const directory = getShareDirectory();
    if (directory.exists) directory.delete();
  },
};
