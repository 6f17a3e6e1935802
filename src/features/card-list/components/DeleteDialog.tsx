import type { Card } from '@/cards';
import { DialogButtonRow, MessageDialog, useShowToast } from '@/design';
import { TrashIcon } from '@/design/icons';
import { useServices } from '@/services/ServicesContext';
import { useCardList } from '@/store/StoresContext';

export function DeleteDialog({ card, onClose }: { card: Card; onClose: () => void }) {
  const { haptics } = useServices();
  const deleteCard = useCardList((state) => state.deleteCard);
  const showToast = useShowToast();

  function confirmDeletion() {
    onClose();
    deleteCard(card.id).then(
      () => {
        haptics.triggerFeedback('delete');
        showToast('Card deleted', 'success');
      },
      () => showToast("Couldn't delete the card, try again", 'error'),
    );
  }

  return (
    <MessageDialog
      icon={TrashIcon}
      tone="error"
      title="Delete this card?"
      paragraphs={[`“${card.title}” will be deleted for good. This can't be undone.`]}
      onDismiss={onClose}
    >
      <DialogButtonRow
        confirmLabel="Delete"
        isDestructive
        onConfirm={confirmDeletion}
        onCancel={onClose}
      />
    </MessageDialog>
  );
}
