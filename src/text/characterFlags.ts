import { countGraphemes } from 'unicode-segmenter/grapheme';

/** The character classes of the counting rules, one bit each. */
export const CharacterFlag = {
  /** Set on every cache entry, so that 0 means "not classified yet". */
  CLASSIFIED: 1 << 0,
  WORD_START: 1 << 1,
  WORD_PART: 1 << 2,
  WORD_JOINER: 1 << 3,
  DIGIT: 1 << 4,
  END_MARK: 1 << 5,
  WHITESPACE: 1 << 6,
  SPACE: 1 << 7,
  LINE_BREAK: 1 << 8,
  /** Attaches to the preceding character and has no effect on the following one. */
  EXTENDS_CLUSTER: 1 << 9,
  /** Its grapheme boundaries depend on its neighbours, so only the segmenter can find them. */
  NEEDS_SEGMENTER: 1 << 10,
} as const;

const FLAG_PATTERNS = [
  { flag: CharacterFlag.WORD_START | CharacterFlag.WORD_PART, pattern: /[\p{L}\p{Nd}]/u },
  { flag: CharacterFlag.WORD_PART, pattern: /\p{M}|\u200c|\u200d/u },
  { flag: CharacterFlag.WORD_JOINER, pattern: /['’\-\u2010\u2011\u00ad]/ },
  { flag: CharacterFlag.DIGIT, pattern: /\p{Nd}/u },
  { flag: CharacterFlag.END_MARK, pattern: /[…\p{Sentence_Terminal}]/u },
  { flag: CharacterFlag.WHITESPACE, pattern: /\p{White_Space}/u },
  { flag: CharacterFlag.SPACE, pattern: /[\t\p{Zs}]/u },
  { flag: CharacterFlag.LINE_BREAK, pattern: /[\n\r\u2028\u2029]/ },
];

const ZERO_WIDTH_JOINER = '\u200d';
const COMBINING_ACCENT = '\u0301';
const INDIC_CONSONANT = 'क';

export const MAX_SINGLE_UNIT_CODE_POINT = 0xffff;

/**
 * Flags by UTF-16 code unit, filled on first use. A hot loop reads this table directly and calls
 * `getFlagsAt` when it finds 0, which is also the permanent entry of every surrogate.
 */
export const flagsByCodeUnit = new Uint16Array(MAX_SINGLE_UNIT_CODE_POINT + 1);
const flagsBySupplementaryCodePoint = new Map<number, number>();

function isOneCluster(text: string): boolean {
  return countGraphemes(text) === 1;
}

/** Probes the segmenter, so that Unicode's grapheme tables exist only in that library. */
function computeClusterFlag(character: string): number {
  if (isOneCluster(`a${character}`)) {
    const canLinkClusters =
      character === ZERO_WIDTH_JOINER ||
      isOneCluster(INDIC_CONSONANT + character + INDIC_CONSONANT);
    return canLinkClusters ? CharacterFlag.NEEDS_SEGMENTER : CharacterFlag.EXTENDS_CLUSTER;
  }
  // Regional indicators, Hangul jamo and prepended signs join their own kind.
  const joinsItself = isOneCluster(character + character);
  const isControl = !isOneCluster(character + COMBINING_ACCENT);
  return joinsItself || isControl ? CharacterFlag.NEEDS_SEGMENTER : 0;
}

function computeFlags(codePoint: number): number {
  const character = String.fromCodePoint(codePoint);
  let flags = CharacterFlag.CLASSIFIED | computeClusterFlag(character);
  for (const { flag, pattern } of FLAG_PATTERNS) {
    if (pattern.test(character)) flags |= flag;
  }
  return flags;
}

function isSurrogate(codePoint: number): boolean {
  return codePoint >= 0xd800 && codePoint <= 0xdfff;
}

export function getCodePointFlags(codePoint: number): number {
  if (codePoint <= MAX_SINGLE_UNIT_CODE_POINT && !isSurrogate(codePoint)) {
    return (flagsByCodeUnit[codePoint] ||= computeFlags(codePoint));
  }
  let flags = flagsBySupplementaryCodePoint.get(codePoint);
  if (flags === undefined) {
    flags = computeFlags(codePoint);
    flagsBySupplementaryCodePoint.set(codePoint, flags);
  }
  return flags;
}

/** The flags of the code point that starts at `index`, or 0 outside the text. */
export function getFlagsAt(text: string, index: number): number {
  const codePoint = text.codePointAt(index);
  return codePoint === undefined ? 0 : getCodePointFlags(codePoint);
}

export function hasFlagAt(text: string, index: number, flag: number): boolean {
  return (getFlagsAt(text, index) & flag) !== 0;
}

export function isInsideSurrogatePair(text: string, index: number): boolean {
  return (text.codePointAt(index - 1) ?? 0) > MAX_SINGLE_UNIT_CODE_POINT;
}

/** The start of the code point that ends at `index`. */
export function findPreviousCodePoint(text: string, index: number): number {
  return isInsideSurrogatePair(text, index - 1) ? index - 2 : index - 1;
}

/** The first index from `start` whose character lacks `flag`. */
export function skipFlagged(text: string, start: number, flag: number): number {
  let index = start;
  while (hasFlagAt(text, index, flag)) index += isInsideSurrogatePair(text, index + 1) ? 2 : 1;
  return index;
}
