import { useState } from 'react';

import { IconAction, ScreenHeader } from '@/design';
import { ArrowClockwiseIcon, ArrowCounterClockwiseIcon } from '@/design/icons';
import { openCardList } from '@/shared/navigation';
import { RenameDialog } from '@/shared/RenameDialog';
import { useEditor } from '@/store/editor/EditorStoreContext';

import { useOpenCardField } from '../hooks/useOpenCardField';
import { OverflowMenu } from './OverflowMenu';

export function EditorHeader() {
  const cardId = useEditor((state) => state.cardId);
  const hasUndoStep = useEditor((state) => state.history.past.length > 0);
  const hasRedoStep = useEditor((state) => state.history.future.length > 0);
  const undoEdit = useEditor((state) => state.undoEdit);
  const redoEdit = useEditor((state) => state.redoEdit);
  const title = useOpenCardField('title') ?? '';
  const [isRenaming, setIsRenaming] = useState(false);

  return (
    <ScreenHeader
      title={title}
      titleAction={{ hint: 'Renames the card', onPress: () => setIsRenaming(true) }}
      onBack={openCardList}
    >
      <IconAction
        icon={ArrowCounterClockwiseIcon}
        label="Undo"
        isDisabled={!hasUndoStep}
        onPress={undoEdit}
      />
      <IconAction
        icon={ArrowClockwiseIcon}
        label="Redo"
        isDisabled={!hasRedoStep}
        onPress={redoEdit}
      />
      <OverflowMenu cardId={cardId} title={title} />
      {isRenaming && (
        <RenameDialog cardId={cardId} currentTitle={title} onClose={() => setIsRenaming(false)} />
      )}
    </ScreenHeader>
  );
}
