import type { TermCount, TextCounts, TextRange } from '..';

// Jest runs these cases on V8, and `npm run test:hermes` runs them on the Hermes VM.

type CountRow = [
  name: string,
  text: string,
  letters: number,
  words: number,
  sentences: number,
  paragraphs: number,
  spaces: number,
];

const COUNT_ROWS: CountRow[] = [
  ['empty text', '', 0, 0, 0, 0, 0],
  ['only whitespace', ' \t\n ', 0, 0, 0, 0, 3],
  ['two sentences', "Hi there. Don't go!", 16, 4, 2, 1, 3],
  ['curly and straight apostrophes', "Zoe’s cat can't fly", 16, 4, 1, 1, 3],
  ['closing quote after a word', '‘Wait’', 6, 1, 1, 1, 0],
  ['em dash between words', 'up—down', 7, 2, 1, 1, 0],
  ['single and double hyphens', 'ice-cold--no', 12, 2, 1, 1, 0],
  ['Unicode and soft hyphens', 'a\u2010b c\u2011d e\u00adf', 9, 3, 1, 1, 2],
  ['bullets', '- one\n- two', 8, 2, 1, 2, 2],
  ['end mark inside quotes', '"Go." We went!?', 13, 3, 2, 1, 2],
  ['end marks without a word', '?! …', 3, 0, 0, 1, 1],
  ['ellipsis', 'So… yes', 6, 2, 2, 1, 1],
  ['decimal point', 'Pi is 3.14 now.', 12, 5, 1, 1, 3],
  ['period after a number', 'Take 5. Go', 8, 3, 2, 1, 2],
  ['abbreviation', 'Mr. Wu ran.', 9, 3, 2, 1, 2],
  ['sentence across a line break', 'go\nhome.', 7, 2, 1, 2, 0],
  ['whitespace-only line', 'a\r\n\t\r\nb', 2, 2, 1, 2, 1],
  ['CR and Unicode separators', 'a\rb\u2028c\u2029d', 4, 4, 1, 4, 0],
  ['no-break and ideographic spaces', 'a\u00a0b\u3000c\td', 4, 4, 1, 1, 3],
  ['Devanagari vowel signs and danda', 'पानी लाओ। अभी', 7, 3, 2, 1, 2],
  ['Indic conjunct', 'क्षमा', 2, 1, 1, 1, 0],
  ['Japanese full stops', '雨が降る。風も吹く。', 10, 2, 2, 1, 0],
  ['Arabic question mark', 'من؟ أنا', 6, 2, 2, 1, 1],
  ['Persian ZWNJ', 'خانه\u200cها', 6, 1, 1, 1, 0],
  ['decomposed Hangul', '\u1112\u1161\u11ab글', 2, 1, 1, 1, 0],
  ['decomposed accent', 'nai\u0308ve', 5, 1, 1, 1, 0],
  ['supplementary letters', '𠮷田 𝒜', 3, 2, 1, 1, 1],
  ['emoji sequences', '👨‍👩‍👦👍🏽❤️', 3, 0, 0, 1, 0],
  ['adjacent flags', '🇧🇷🇯🇵🇰', 3, 0, 0, 1, 0],
  ['mark on a space', 'a \u0301', 2, 1, 1, 1, 1],
  ['cluster that spans a space', '\u0600 \u0301', 1, 0, 0, 1, 1],
  ['lone surrogate', 'a\ud83db', 3, 2, 1, 1, 0],
];

export const COUNT_CASES = COUNT_ROWS.map(
  ([name, text, letters, words, sentences, paragraphs, spaces]) => ({
    name,
    text,
    expected: { letters, words, sentences, paragraphs, spaces } satisfies TextCounts,
  }),
);

/** `offsets` lists each match as "start-end". */
function createMatchCase(name: string, text: string, query: string, ...offsets: string[]) {
  const expected = offsets.map((pair): TextRange => {
    const [start = NaN, end = NaN] = pair.split('-').map(Number);
    return { start, end };
  });
  return { name, text, query, expected };
}

export const MATCH_CASES = [
  createMatchCase('any case, inside words', 'cat Cat concat', 'cat', '0-3', '4-7', '11-14'),
  createMatchCase('offset after dotted capital I', 'İİ su', 'su', '3-5'),
  createMatchCase('dotted capital I', 'İnci', 'inci', '0-4'),
  createMatchCase('decomposed dotted capital I', 'I\u0307 ve', 'İ', '0-2'),
  createMatchCase('final sigma', 'ΟΔΟΣ οδος', 'οδοσ', '0-4', '5-9'),
  createMatchCase('pattern characters', 'x1 x* [x*]', 'x*', '3-5', '7-9'),
  createMatchCase('no overlap', 'ababab', 'abab', '0-4'),
  createMatchCase('empty query', 'abc', ''),
  createMatchCase('query of spaces', 'a b', ' '),
  createMatchCase('untrimmed query', 'a ab', 'a ', '0-2'),
  createMatchCase('phrase', 'old man, old map', 'old map', '9-16'),
  createMatchCase('apostrophe forms', "it's it’s", 'it’s', '0-4', '5-9'),
  createMatchCase('accent forms', 'ne\u0301 né', 'né', '0-3', '4-6'),
  createMatchCase('decomposed query', 'né', 'e\u0301', '1-2'),
  createMatchCase('significant accent', 'né ne\u0301 ne', 'ne', '7-9'),
  createMatchCase('offset after a letter that normalization expands', '\u095bरा ok', 'ok', '4-6'),
  createMatchCase('decomposed Hangul', '\u1112\u1161\u11ab글', '한', '0-3'),
  createMatchCase('precomposed nukta letter before a vowel sign', '\u095bिं', '\u095b', '0-1'),
  createMatchCase('vowel sign after a precomposed nukta letter', 'প\u09dcি', 'ি', '2-3'),
  createMatchCase('nukta forms', '\u095b ज\u093c', '\u095b', '0-1', '2-4'),
  createMatchCase('significant nukta', '\u095b ज\u093c ज', 'ज', '5-6'),
  createMatchCase('letter before reordered marks', 'q\u0307\u0323', 'q', '0-1'),
  createMatchCase('part of reordered marks', 'e\u0301\u0323 ẹ', 'ẹ', '4-5'),
  createMatchCase('part of a character that normalization expands', '\ufb2a ש', 'ש', '2-3'),
  createMatchCase('emoji', 'a😀b😀', '😀', '1-3', '4-6'),
  createMatchCase('halves of two flags', '🇹🇷🇺🇸🇷🇺', '🇷🇺', '8-12'),
  createMatchCase('flag that overlaps halves of two flags', '🇩🇪🇪🇪', '🇪🇪', '4-8'),
  createMatchCase('member of an emoji family', '👩‍👩‍👧 👩', '👩', '9-11'),
  createMatchCase('whole emoji family', '👩‍👩‍👧', '👩‍👩‍👧', '0-8'),
  createMatchCase('emoji with a skin tone', '👍🏽👍', '👍', '4-6'),
  createMatchCase('digit of a keycap', '1\ufe0f\u20e3 1', '1', '4-5'),
  createMatchCase('joiner inside and outside an emoji', '👩‍👧 क्\u200dष', '\u200d', '8-9'),
  createMatchCase('half of a surrogate pair', '𝒜', '\ud835'),
];

function createTopWordsCase(name: string, text: string, ...rows: [string, number][]) {
  return { name, text, expected: rows.map(([word, count]): TermCount => ({ word, count })) };
}

export const TOP_WORDS_CASES = [
  createTopWordsCase('no words', '… 😀'),
  createTopWordsCase('descending count', 'a b a c a b', ['a', 3], ['b', 2], ['c', 1]),
  createTopWordsCase('dictionary order', 'Zug Äpfel bald', ['äpfel', 1], ['bald', 1], ['zug', 1]),
  createTopWordsCase('property names', 'toString constructor', ['constructor', 1], ['tostring', 1]),
  createTopWordsCase('final sigma as spelled', 'ΦΩΣ φως', ['φως', 2]),
  createTopWordsCase('apostrophe as first spelled', "It’s it's", ['it’s', 2]),
  createTopWordsCase('accent forms', 'ne\u0301 NÉ', ['né', 2]),
  createTopWordsCase('dotted capital I', 'İki iki', ['iki', 2]),
];

export const LOOKUP_CASES = [
  { name: 'whole words in any case', text: 'cat Cat concat', word: 'CAT', expected: 2 },
  { name: 'part of a hyphenated word', text: 'ice-cold ice', word: 'ice', expected: 1 },
  { name: 'apostrophe forms', text: "Can’t? I can't.", word: "can't", expected: 2 },
  { name: 'accent forms', text: 'ne\u0301 né ne', word: 'né', expected: 2 },
  { name: 'entry with spaces around it', text: 'sun', word: ' sun ', expected: 1 },
  { name: 'entry of two words', text: 'hot sun', word: 'hot sun', expected: 0 },
  { name: 'entry without a word', text: 'sun?', word: '?', expected: 0 },
];
