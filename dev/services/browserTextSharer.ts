import type { TextSharer } from '@/services';

import { browserFileService } from './browserFileService';

export const browserTextSharer: TextSharer = {
  async shareText(title, text) {
    if (typeof navigator.share !== 'function') {
      return browserFileService.shareTextFile(title, text);
    }
    try {
      await navigator.share({ text });
    } catch (error) {
      const isCancelled = error instanceof DOMException && error.name === 'AbortError';
      if (!isCancelled) {
        throw error;
      }
    }
  },
};
