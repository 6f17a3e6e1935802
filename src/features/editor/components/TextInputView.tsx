import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { cardTypography, spacing, useDesignTheme } from '@/design';
import { useServices } from '@/services/ServicesContext';
import { useEditor, useEditorStore } from '@/store/editor/EditorStoreContext';
import { useSetting } from '@/store/StoresContext';

import { useInputHighlights } from '../hooks/useInputHighlights';
import { useLimitFeedback } from '../hooks/useLimitFeedback';
import { useSelectionRequests } from '../hooks/useSelectionRequests';

export const TextInputView = memo(function TextInputView({ isCovered }: { isCovered: boolean }) {
  const { CardTextInput } = useServices();
  const { colors, dark } = useDesignTheme();
  const textSize = useSetting('textSize');
  const text = useEditor((state) => state.text);
  const editorStore = useEditorStore();
  const { editText, recordSelection, recordFocus, recordBlur } = editorStore.getState();
  const highlights = useInputHighlights(text);
  const inputRef = useSelectionRequests(isCovered);
  const reportLimit = useLimitFeedback();

  function applyEdit(nextText: string): boolean {
    const isAccepted = editText(nextText);
    if (!isAccepted) reportLimit();
    return isAccepted;
  }

  return (
    <CardTextInput
      ref={inputRef}
      aria-label="Card text"
      text={text}
      highlights={highlights}
      autoFocus={editorStore.getInitialState().text === ''}
      placeholder="Start writing"
      placeholderTextColor={colors.onSurfaceVariant}
      cursorColor={colors.primary}
      keyboardAppearance={dark ? 'dark' : 'light'}
      style={[styles.input, cardTypography[textSize], { color: colors.onSurface }]}
      onEdit={applyEdit}
      onSelectionChange={recordSelection}
      onFocus={recordFocus}
      onBlur={recordBlur}
    />
  );
});

const styles = StyleSheet.create({
  // TextInput gives a multiline input its own top padding on iOS unless `padding` is set.
  input: { flex: 1, padding: spacing.xl },
});
