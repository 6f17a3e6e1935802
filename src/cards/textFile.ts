import { normalizeLineBreaks, truncateGraphemes } from '@/text';

import { decodeUtf8 } from './decodeUtf8';
import { MAX_BODY_LENGTH, MAX_TITLE_LENGTH } from './limits';

const TEXT_EXTENSION_PATTERN = /\.(?:txt|md)$/i;

const FALLBACK_TITLE = 'Untitled';

/** A UTF-16 code unit takes at most three bytes in UTF-8, as does the byte order mark. */
export const MAX_TEXT_FILE_BYTE_COUNT = (MAX_BODY_LENGTH + 1) * 3;

export type TextFileParseResult = { body: string } | { failure: 'notUtf8Text' | 'overCardLimit' };

export function hasTextExtension(fileName: string): boolean {
  return TEXT_EXTENSION_PATTERN.test(fileName);
}

export function deriveTitleFromFileName(fileName: string): string {
  // iOS reports decomposed names, Android composed ones.
  const baseName = fileName.normalize('NFC').replace(TEXT_EXTENSION_PATTERN, '').trim();
  return truncateGraphemes(baseName, MAX_TITLE_LENGTH).trimEnd() || FALLBACK_TITLE;
}

export function parseTextFile(bytes: Uint8Array): TextFileParseResult {
  const text = decodeUtf8(bytes);
  // NUL is valid UTF-8 but occurs only in binary data and in UTF-16 without a byte order mark.
  if (text === undefined || text.includes('\0')) {
    return { failure: 'notUtf8Text' };
  }
  const body = normalizeLineBreaks(text);
  return body.length > MAX_BODY_LENGTH ? { failure: 'overCardLimit' } : { body };
}
