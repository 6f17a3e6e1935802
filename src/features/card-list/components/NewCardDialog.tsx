import { openCard } from '@/shared/navigation';
import { TitleDialog } from '@/shared/TitleDialog';
import { useCardList } from '@/store/StoresContext';

export function NewCardDialog({ onClose }: { onClose: () => void }) {
  const createCard = useCardList((state) => state.createCard);
  return (
    <TitleDialog
      heading="New card"
      initialTitle=""
      failureMessage="Couldn't create the card, try again"
      onSave={async (title) => openCard((await createCard(title)).id)}
      onClose={onClose}
    />
  );
}
