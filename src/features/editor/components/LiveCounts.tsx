import { useCardCounts } from '@/store/counts/useCardCounts';
import { useEditor } from '@/store/editor/EditorStoreContext';

import { useOpenCardField } from '../hooks/useOpenCardField';
import { useSelectionCounts } from '../hooks/useSelectionCounts';
import { CountRow } from './CountRow';
import { TargetBar } from './TargetBar';

/** The part of the count strip that renders on each keystroke. */
export function LiveCounts() {
  const cardId = useEditor((state) => state.cardId);
  const text = useEditor((state) => state.text);
  const cardCounts = useCardCounts(cardId, text);
  const selectionCounts = useSelectionCounts();
  const target = useOpenCardField('target');

  return (
    <>
      <CountRow counts={selectionCounts ?? cardCounts} isSelection={!!selectionCounts} />
      {target && <TargetBar target={target} counts={cardCounts} />}
    </>
  );
}
