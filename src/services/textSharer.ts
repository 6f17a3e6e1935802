import { Platform, Share } from 'react-native';

import type { TextSharer } from '.';
import { fileService } from './files/fileService';

/**
 * Android passes an intent through a buffer of about 1 MB that the whole process shares. The text
 * takes two bytes a code unit and is copied into the intent's clip data and the chooser.
 */
export const MAX_ANDROID_MESSAGE_LENGTH = 50_000;

export const textSharer: TextSharer = {
  async shareText(title, text) {
    if (Platform.OS === 'android' && text.length > MAX_ANDROID_MESSAGE_LENGTH) {
      await fileService.shareTextFile(title, text);
    } else {
      await Share.share({ message: text });
    }
  },
};
