import type { TextCounts } from '..';

// The counting rules as one regular expression each, and the platform's own segmenter.

const RUN = String.raw`[\p{L}\p{Nd}][\p{L}\p{Nd}\p{M}\u200c\u200d]*`;
const WORD = new RegExp(String.raw`${RUN}(?:['’\-\u2010\u2011\u00ad]${RUN})*`, 'gu');
const DECIMAL_POINT = /(?<=\p{Nd})\.(?=\p{Nd})/gu;
const END_MARK = /[…\p{Sentence_Terminal}]/u;
const NON_WHITESPACE = /\P{White_Space}/u;

const segmenter = new Intl.Segmenter();

export function listWords(text: string): string[] {
  return text.match(WORD) ?? [];
}

export function listGraphemes(text: string): string[] {
  return Array.from(segmenter.segment(text), ({ segment }) => segment);
}

export function listGraphemeBoundaries(text: string): number[] {
  return [...Array.from(segmenter.segment(text), ({ index }) => index), text.length];
}

export function computeExpectedCounts(text: string): TextCounts {
  const sentences = text.replace(DECIMAL_POINT, ' ').split(END_MARK);
  return {
    letters: listGraphemes(text).filter((grapheme) => NON_WHITESPACE.test(grapheme)).length,
    words: listWords(text).length,
    sentences: sentences.filter((sentence) => listWords(sentence).length > 0).length,
    paragraphs: text.split(/[\n\r\u2028\u2029]/).filter((line) => NON_WHITESPACE.test(line)).length,
    spaces: text.match(/[\t\p{Zs}]/gu)?.length ?? 0,
  };
}

export function computeExpectedKey(text: string): string {
  const lowerCase = text.toLowerCase().replace(/i\u0307+/g, 'i');
  return lowerCase.normalize('NFC').replace(/ς/g, 'σ').replace(/’/g, "'");
}
