const AUTOSAVE_DEBOUNCE_MS = 500;
const AUTOSAVE_MAX_WAIT_MS = 5_000;

export interface AutosaveTimer {
  scheduleSave(): void;
  cancelSave(): void;
}

/** Calls `save` after a pause in the calls to `scheduleSave`, or after the maximum wait without one. */
export function createAutosaveTimer(save: () => void): AutosaveTimer {
  let debounceTimeout: ReturnType<typeof setTimeout> | undefined;
  let maxWaitTimeout: ReturnType<typeof setTimeout> | undefined;

  function cancelSave() {
    clearTimeout(debounceTimeout);
    clearTimeout(maxWaitTimeout);
    maxWaitTimeout = undefined;
  }

  function handleTimeout() {
    cancelSave();
    save();
  }

  function scheduleSave() {
    clearTimeout(debounceTimeout);
    debounceTimeout = setTimeout(handleTimeout, AUTOSAVE_DEBOUNCE_MS);
    maxWaitTimeout ??= setTimeout(handleTimeout, AUTOSAVE_MAX_WAIT_MS);
  }

  return { scheduleSave, cancelSave };
}
