import { Keyboard, Platform } from 'react-native';

import { IconAction } from '@/design';
import { KeyboardIcon } from '@/design/icons';
import { useEditor } from '@/store/editor/EditorStoreContext';

/** iOS has no system control that hides the keyboard. */
export function HideKeyboardButton() {
  const hasKeyboard = useEditor(
    (state) => state.inputFocus === 'focused' || state.isSearchFieldFocused,
  );
  if (Platform.OS !== 'ios' || !hasKeyboard) return null;
  return (
    <IconAction icon={KeyboardIcon} label="Hide keyboard" onPress={() => Keyboard.dismiss()} />
  );
}
