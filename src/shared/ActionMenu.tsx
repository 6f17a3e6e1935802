import { PopupMenu, type PopupMenuProps } from '@/design';

import { useBackInterceptor } from './useBackInterceptor';

/** A `PopupMenu` that consumes Back. Paper's own handler lets the press also leave the screen. */
export function ActionMenu(menuProps: PopupMenuProps) {
  useBackInterceptor(true, menuProps.onDismiss);
  return <PopupMenu {...menuProps} />;
}
