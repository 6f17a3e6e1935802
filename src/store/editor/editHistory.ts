import { countGraphemes, truncateGraphemes, type EditedRange } from '@/text';

const MAX_HISTORY_LENGTH = 100;
const TYPING_BURST_TIMEOUT_MS = 700;

export type EditHistory = {
  past: string[];
  future: string[];
  /** When the current typing burst was last extended; -Infinity if none is in progress. */
  lastPushAt: number;
};

export type HistoryStep = { history: EditHistory; text: string };

export const EMPTY_HISTORY: EditHistory = { past: [], future: [], lastPushAt: -Infinity };

function hasMultipleGraphemes(text: string): boolean {
  return countGraphemes(truncateGraphemes(text, 2)) > 1;
}

/**
 * TextInput has no paste event, so a paste is an edit that inserts more than one character.
 * Removing a selection counts too, so that it can always be undone on its own.
 */
export function isBulkEdit(previousText: string, nextText: string, range: EditedRange): boolean {
  return (
    hasMultipleGraphemes(nextText.slice(range.start, range.nextEnd)) ||
    hasMultipleGraphemes(previousText.slice(range.start, range.previousEnd))
  );
}

/** Records an edit that is an undo step of its own. */
export function recordStep(history: EditHistory, previousText: string): EditHistory {
  return { ...EMPTY_HISTORY, past: [...history.past, previousText].slice(-MAX_HISTORY_LENGTH) };
}

/** Records a keystroke, which joins the current typing burst or starts a new step. */
export function recordKeystroke(
  history: EditHistory,
  previousText: string,
  timestamp: number,
): EditHistory {
  const isInBurst = timestamp - history.lastPushAt <= TYPING_BURST_TIMEOUT_MS;
  return { ...(isInBurst ? history : recordStep(history, previousText)), lastPushAt: timestamp };
}

export function undoStep({ past, future }: EditHistory, text: string): HistoryStep | undefined {
  const previousText = past.at(-1);
  if (previousText === undefined) return undefined;
  return {
    text: previousText,
    history: { ...EMPTY_HISTORY, past: past.slice(0, -1), future: [...future, text] },
  };
}

export function redoStep({ past, future }: EditHistory, text: string): HistoryStep | undefined {
  const nextText = future.at(-1);
  if (nextText === undefined) return undefined;
  return {
    text: nextText,
    history: { ...EMPTY_HISTORY, past: [...past, text], future: future.slice(0, -1) },
  };
}
