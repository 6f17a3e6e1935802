import { stopwords as dutch } from '@orama/stopwords/dutch';
import { stopwords as english } from '@orama/stopwords/english';
import { stopwords as french } from '@orama/stopwords/french';
import { stopwords as german } from '@orama/stopwords/german';
import { stopwords as hindi } from '@orama/stopwords/indian';
import { stopwords as italian } from '@orama/stopwords/italian';
import { stopwords as portuguese } from '@orama/stopwords/portuguese';
import { stopwords as russian } from '@orama/stopwords/russian';
import { stopwords as spanish } from '@orama/stopwords/spanish';
import { stopwords as turkish } from '@orama/stopwords/turkish';

import { foldText } from './foldText';
import type { Vocabulary } from './vocabulary';

/** `additions` are frequent function words that the package's list omits. */
const LANGUAGES = [
  { list: english, additions: 'a also just now one much many upon mr mrs ms' },
  { list: spanish, additions: '' },
  { list: french, additions: 'a où elles si comme plus tout tous toute toutes être avoir dont ça' },
  { list: german, additions: 'dass ja nein schon mal mehr wurde wurden wäre hätte muß mußte beim' },
  { list: portuguese, additions: 'é ser ter estar onde porque pois sobre lá' },
  { list: turkish, additions: '' },
  { list: russian, additions: 'это её ещё всё который которая которые которых свой свои своей' },
  { list: hindi, additions: 'है हूँ हूं में की मैं मुझे मेरा मेरी मेरे हम तुम उसने उसकी उसका वो क्या रही गई गए' },
  { list: italian, additions: '' },
  { list: dutch, additions: '' },
];

/** Numbers count as common in every language, or a numbered list would supply the key words. */
const NUMBER = /^\p{Nd}\P{L}*$/u;

let cachedWordSets: Set<string>[] | undefined;

function getWordSets(): Set<string>[] {
  cachedWordSets ??= LANGUAGES.map(({ list, additions }) => {
    const { key } = foldText(`${list.join(' ')} ${additions}`);
    return new Set(key.trim().split(/\s+/));
  });
  return cachedWordSets;
}

/** The common words of the language whose list covers the most words of the text. */
function detectCommonWords(vocabulary: Vocabulary): Set<string> {
  let bestWordSet = new Set<string>();
  let bestCoverage = 0;
  for (const wordSet of getWordSets()) {
    let coverage = 0;
    wordSet.forEach((word) => {
      coverage += vocabulary.get(word)?.count ?? 0;
    });
    if (coverage > bestCoverage) {
      bestWordSet = wordSet;
      bestCoverage = coverage;
    }
  }
  return bestWordSet;
}

/** Returns a predicate on folded words, for the language of the text that `vocabulary` counts. */
export function createCommonWordPredicate(vocabulary: Vocabulary): (key: string) => boolean {
  const commonWords = detectCommonWords(vocabulary);
  const isListed = (key: string) => commonWords.has(key) || NUMBER.test(key);
  // An elision such as "qu'il" is common when all of its parts are.
  return (key) => isListed(key) || (key.includes("'") && key.split("'").every(isListed));
}
