import { CharacterFlag, getFlagsAt } from './characterFlags';

const { WORD_START, DIGIT } = CharacterFlag;
const LEFT_TO_RIGHT_MARK = 0x200e;
const RIGHT_TO_LEFT_MARK = 0x200f;
/** Keeps the call cheap enough for every keystroke in a long text without letters. */
const MAX_SEARCH_LENGTH = 2000;

/** The blocks that Unicode reserves for right-to-left scripts. */
const RIGHT_TO_LEFT_BLOCKS =
  /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufeff\u{10800}-\u{10fff}\u{1e800}-\u{1efff}]/u;

/** The direction of the first letter or directional mark; left-to-right when there is none. */
export function detectTextDirection(text: string): 'ltr' | 'rtl' {
  const searchLength = Math.min(text.length, MAX_SEARCH_LENGTH);
  for (let index = 0; index < searchLength; index++) {
    const codePoint = text.codePointAt(index) ?? 0;
    if (codePoint === LEFT_TO_RIGHT_MARK) return 'ltr';
    if (codePoint === RIGHT_TO_LEFT_MARK) return 'rtl';
    if ((getFlagsAt(text, index) & (WORD_START | DIGIT)) === WORD_START) {
      return RIGHT_TO_LEFT_BLOCKS.test(String.fromCodePoint(codePoint)) ? 'rtl' : 'ltr';
    }
  }
  return 'ltr';
}
