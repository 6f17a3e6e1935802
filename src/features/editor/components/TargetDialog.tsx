import { useState } from 'react';
import { View } from 'react-native';

import { parseTargetAmount, type LengthTarget } from '@/cards';
import {
  ActionButton,
  ChoiceChips,
  DialogButtonRow,
  DialogFrame,
  FormField,
  ThemedText,
  type Choice,
} from '@/design';
import { useDialogForm } from '@/shared/useDialogForm';
import { useEditor } from '@/store/editor/EditorStoreContext';
import { useCardList } from '@/store/StoresContext';
import { formatCount } from '@/utilities/formatCount';

import { useOpenCardField } from '../hooks/useOpenCardField';

const kindChoices: Choice<LengthTarget['kind']>[] = [
  { value: 'goal', label: 'Goal: at least' },
  { value: 'limit', label: 'Limit: at most' },
];

const unitChoices: Choice<LengthTarget['unit']>[] = [
  { value: 'words', label: 'Words' },
  { value: 'letters', label: 'Letters' },
  { value: 'characters', label: 'Characters' },
];

export function TargetDialog({ onClose }: { onClose: () => void }) {
  const cardId = useEditor((state) => state.cardId);
  const setCardTarget = useCardList((state) => state.setCardTarget);
  const currentTarget = useOpenCardField('target');
  return (
    <DialogFrame label="Length target" hasInput onDismiss={onClose}>
      <TargetForm
        currentTarget={currentTarget}
        onSave={(target) => setCardTarget(cardId, target)}
        onClose={onClose}
      />
    </DialogFrame>
  );
}

type TargetFormProps = {
  currentTarget: LengthTarget | undefined;
  onSave: (target: LengthTarget | undefined) => Promise<void>;
  onClose: () => void;
};

function TargetForm({ currentTarget, onSave, onClose }: TargetFormProps) {
  const [kind, setKind] = useState(currentTarget?.kind ?? 'goal');
  const [unit, setUnit] = useState(currentTarget?.unit ?? 'words');
  const initialInput = currentTarget ? formatCount(currentTarget.amount) : '';
  const { input, changeInput, errorMessage, setErrorMessage, submitForm } = useDialogForm(
    initialInput,
    onClose,
  );

  function submitTarget(target: LengthTarget | undefined) {
    submitForm(() => onSave(target), "Couldn't save the target, try again");
  }

  function saveInput() {
    const result = parseTargetAmount(input, unit);
    if ('errorMessage' in result) setErrorMessage(result.errorMessage);
    else submitTarget({ kind, unit, amount: result.amount });
  }

  return (
    <>
      <ThemedText role="heading" variant="dialogTitle">
        Length target
      </ThemedText>
      <View>
        <ChoiceChips label="Kind" choices={kindChoices} selectedValue={kind} onSelect={setKind} />
        <ChoiceChips label="Unit" choices={unitChoices} selectedValue={unit} onSelect={setUnit} />
      </View>
      <FormField
        label="Amount"
        value={input}
        placeholder="1,500"
        hint={unit === 'characters' ? 'With spaces' : undefined}
        errorMessage={errorMessage}
        autoFocus={!currentTarget}
        inputMode="numeric"
        enterKeyHint="done"
        submitBehavior="submit"
        onChangeText={changeInput}
        onSubmitEditing={saveInput}
      />
      <DialogButtonRow confirmLabel="Save" onConfirm={saveInput} onCancel={onClose} />
      {currentTarget && (
        <ActionButton
          label="Remove target"
          variant="text"
          size="small"
          onPress={() => submitTarget(undefined)}
        />
      )}
    </>
  );
}
