import type { UserInterfaceServices } from '@/services/userInterface/types';

import { BrowserCardTextInput } from './BrowserCardTextInput';

const backHandlers: (() => void)[] = [];

// Escape stands in for Android's Back button. As there, the newest handler wins.
document.addEventListener(
  'keydown',
  (event) => {
    if (event.key === 'Escape') backHandlers.at(-1)?.();
  },
  { capture: true },
);

export const browserUserInterface: UserInterfaceServices = {
  CardTextInput: BrowserCardTextInput,

  interceptBackButton(onBack) {
    backHandlers.push(onBack);
    return () => void backHandlers.splice(backHandlers.indexOf(onBack), 1);
  },

  applySystemTheme(theme, backgroundColor) {
    document.documentElement.style.colorScheme = theme === 'system' ? 'light dark' : theme;
    document.body.style.backgroundColor = backgroundColor;
  },
};
