import { useState } from 'react';

import { useExclusiveTask } from '@/utilities/useExclusiveTask';

/**
 * The state of a dialog with one text field. An edit clears the error. A save runs once at a time,
 * and closes the dialog only if it succeeds.
 */
export function useDialogForm(initialInput: string, onClose: () => void) {
  const [input, setInput] = useState(initialInput);
  const [errorMessage, setErrorMessage] = useState<string>();
  const runExclusively = useExclusiveTask();

  function changeInput(nextInput: string): void {
    setInput(nextInput);
    setErrorMessage(undefined);
  }

  function submitForm(save: () => Promise<void>, failureMessage: string): void {
    void runExclusively(() => save().then(onClose, () => setErrorMessage(failureMessage)));
  }

  return { input, changeInput, errorMessage, setErrorMessage, submitForm };
}
