import { buildSampleCards } from '../../dev/sampleCards';

export const sampleCards = buildSampleCards(Date.now());
export const [essayCard] = sampleCards;

/** Numbered paragraphs of prose, cut to exactly `length` code units. */
export function buildLongText(length, paragraphSeparator = '\n\n') {
  const paragraphs = sampleCards.flatMap((card) => card.body.split('\n\n'));
  let text = '';
  for (let index = 0; text.length < length; index++) {
    text += `${index + 1} ${paragraphs[index % paragraphs.length]}${paragraphSeparator}`;
  }
  return text.slice(0, length);
}
