import { setStringAsync } from 'expo-clipboard';

import type { ClipboardService } from '.';

export const clipboard: ClipboardService = {
  async copyText(text) {
    const isCopied = await setStringAsync(text);
    if (!isCopied) {
      throw new Error('Clipboard.setStringAsync returned false');
    }
  },
};
