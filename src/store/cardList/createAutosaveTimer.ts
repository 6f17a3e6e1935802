export const AUTOSAVE_DEBOUNCE_MS = 500;
export const AUTOSAVE_MAX_WAIT_MS = 5_000;

export interface AutosaveTimer {
  schedule(): void;
  cancel(): void;
}

/** Calls `save` after a pause in the calls to `schedule`, or after the maximum wait without one. */
export function createAutosaveTimer(save: () => void): AutosaveTimer {
  let debounceTimeout: ReturnType<typeof setTimeout> | undefined;
  let maxWaitTimeout: ReturnType<typeof setTimeout> | undefined;

  function cancel() {
    clearTimeout(debounceTimeout);
    clearTimeout(maxWaitTimeout);
    maxWaitTimeout = undefined;
  }

  function handleTimeout() {
    cancel();
    save();
  }

  function schedule() {
    clearTimeout(debounceTimeout);
    debounceTimeout = setTimeout(handleTimeout, AUTOSAVE_DEBOUNCE_MS);
    maxWaitTimeout ??= setTimeout(handleTimeout, AUTOSAVE_MAX_WAIT_MS);
  }

  return { schedule, cancel };
}
