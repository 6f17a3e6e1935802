import { countGraphemes, truncateGraphemes } from '@/text';

/** File systems allow 255 bytes. The rest is left for the extension and a " (1)" suffix. */
const MAX_BASE_NAME_BYTE_COUNT = 200;

const FALLBACK_BASE_NAME = 'Card';

/**
 * Characters that a common file system forbids or that java.net.URI rejects in a path, control
 * characters, lone surrogates, and the direction controls that can disguise an extension.
 */
const UNSAFE_CHARACTER_PATTERN = /[/\\:*?"<>|[\]^%#\p{Cc}\p{Cs}\u202A-\u202E\u2066-\u2069]/gu;

const WINDOWS_DEVICE_NAME_PATTERN = /^(?:con|prn|aux|nul|com\d|lpt\d)(?:\.|$)/i;

function countNameBytes(name: string): number {
  // iOS decomposes file names, which can triple the size of Korean text.
  return new TextEncoder().encode(name.normalize('NFD')).length;
}

function truncateToByteLimit(name: string): string {
  let truncatedName = name;
  while (countNameBytes(truncatedName) > MAX_BASE_NAME_BYTE_COUNT) {
    truncatedName = truncateGraphemes(truncatedName, countGraphemes(truncatedName) - 1);
  }
  return truncatedName;
}

/** Returns a single path segment that is valid on iOS, Android, macOS, Windows and Linux. */
export function buildFileName(title: string, extension: 'pdf' | 'txt'): string {
  const safeName = title
    .replace(UNSAFE_CHARACTER_PATTERN, ' ')
    .replace(/\s+/g, ' ')
    .replace(/^[. ]+/, '');
  const baseName = truncateToByteLimit(safeName).replace(/[. ]+$/, '') || FALLBACK_BASE_NAME;
  const prefix = WINDOWS_DEVICE_NAME_PATTERN.test(baseName) ? '_' : '';
  return `${prefix}${baseName}.${extension}`;
}
