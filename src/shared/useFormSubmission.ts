import { useState } from 'react';

import { useExclusiveTask } from '@/utilities/useExclusiveTask';

/** Runs a dialog's save once at a time, and closes the dialog only if the save succeeds. */
export function useFormSubmission(onClose: () => void) {
  const [errorMessage, setErrorMessage] = useState<string>();
  const runExclusively = useExclusiveTask();

  function submitForm(save: () => Promise<void>, failureMessage: string): void {
    void runExclusively(() => save().then(onClose, () => setErrorMessage(failureMessage)));
  }

  return { errorMessage, setErrorMessage, submitForm };
}
