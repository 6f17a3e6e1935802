import { MAX_TITLE_LENGTH, titleSchema } from '@/cards';
import { DialogButtonRow, DialogFrame, FormField, ThemedText } from '@/design';
import { countGraphemes } from '@/text';

import { useDialogForm } from './useDialogForm';

type TitleDialogProps = {
  heading: string;
  initialTitle: string;
  failureMessage: string;
  onSave: (title: string) => Promise<void>;
  onClose: () => void;
};

export function TitleDialog(props: TitleDialogProps) {
  return (
    <DialogFrame label={props.heading} hasInput onDismiss={props.onClose}>
      <TitleForm {...props} />
    </DialogFrame>
  );
}

function TitleForm({ heading, initialTitle, failureMessage, onSave, onClose }: TitleDialogProps) {
  const { input, changeInput, errorMessage, submitForm } = useDialogForm(initialTitle, onClose);
  const parsedTitle = titleSchema.safeParse(input);
  const titleLength = countGraphemes(input.trim());
  const validationMessage = titleLength > 0 ? parsedTitle.error?.issues[0]?.message : undefined;

  function saveTitle() {
    if (parsedTitle.success) submitForm(() => onSave(parsedTitle.data), failureMessage);
  }

  return (
    <>
      <ThemedText role="heading" variant="dialogTitle">
        {heading}
      </ThemedText>
      <FormField
        label="Title"
        value={input}
        hint={`${titleLength}/${MAX_TITLE_LENGTH}`}
        errorMessage={validationMessage ?? errorMessage}
        autoFocus
        autoComplete="off"
        enterKeyHint="done"
        submitBehavior="submit"
        onChangeText={changeInput}
        onSubmitEditing={saveTitle}
      />
      <DialogButtonRow
        confirmLabel="Save"
        isConfirmDisabled={!parsedTitle.success}
        onConfirm={saveTitle}
        onCancel={onClose}
      />
    </>
  );
}
