import { isInsideSurrogatePair } from './characterFlags';
import { findClusterAt, isCertainBoundary } from './graphemes';
import type { TextRange } from './types';

/** `ⓜ` is the folded form of the emoji `Ⓜ`. */
const EMOJI = /[\p{Emoji}ⓜ]/u;
/** The selectors, joiner and tags of an emoji sequence, and any surrogate. */
const EMOJI_COMPONENT = /\ufe0e|\ufe0f|\u200d|\u20e3|[\ud800-\udfff]/;
/** The dot that makes `ज़` from `ज`, in each script. Like an accent, it is part of its letter. */
const NUKTAS = new Set('\u093c\u09bc\u0a3c\u0abc\u0b3c\u0c3c\u0cbc');
const SCRIPTS_WITH_NUKTA = /[\u0900-\u0cff]/;

/** Receives the occurrences of a query in ascending order. */
export type MatchPredicate = (occurrence: TextRange) => boolean;

/** The predicate takes ascending offsets, so that it segments each cluster at most once. */
function createInsideEmojiPredicate(key: string): (offset: number) => boolean {
  let cluster: TextRange = { start: 0, end: 0 };
  let isEmoji = false;
  return (offset) => {
    if (isInsideSurrogatePair(key, offset)) return true;
    if (offset === key.length || isCertainBoundary(key, offset)) return false;
    if (offset > cluster.end) {
      cluster = findClusterAt(key, offset, cluster.end);
      isEmoji = EMOJI.test(key.slice(cluster.start, cluster.end));
    }
    return isEmoji && cluster.start < offset && offset < cluster.end;
  };
}

/**
 * Accepts the occurrences of `queryKey` in `key` that split neither an emoji sequence nor a letter
 * from its nukta. Returns `undefined` for a query that can do neither.
 */
export function createMatchPredicate(key: string, queryKey: string): MatchPredicate | undefined {
  const keepsNukta: MatchPredicate = ({ start, end }) =>
    !NUKTAS.has(key.charAt(start)) && !NUKTAS.has(key.charAt(end));

  if (EMOJI.test(queryKey) || EMOJI_COMPONENT.test(queryKey)) {
    const startsInsideEmoji = createInsideEmojiPredicate(key);
    const endsInsideEmoji = createInsideEmojiPredicate(key);
    return (range) =>
      keepsNukta(range) && !startsInsideEmoji(range.start) && !endsInsideEmoji(range.end);
  }
  return SCRIPTS_WITH_NUKTA.test(queryKey) ? keepsNukta : undefined;
}
