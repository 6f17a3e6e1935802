import { useCardList } from '@/store/StoresContext';

import { TitleDialog } from './TitleDialog';

type RenameDialogProps = { cardId: string; currentTitle: string; onClose: () => void };

export function RenameDialog({ cardId, currentTitle, onClose }: RenameDialogProps) {
  const renameCard = useCardList((state) => state.renameCard);
  return (
    <TitleDialog
      heading="Rename card"
      initialTitle={currentTitle}
      failureMessage="Couldn't rename the card, try again"
      onSave={(title) => renameCard(cardId, title)}
      onClose={onClose}
    />
  );
}
