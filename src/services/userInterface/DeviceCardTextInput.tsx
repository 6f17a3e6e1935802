import { useImperativeHandle, useRef, useState } from 'react';
import { Platform, Text, TextInput } from 'react-native';

import type { CardTextInputProps } from './types';

/** Counts the renders in which `isActive` changed from true to false. */
function useDeactivationCount(isActive: boolean): number {
  const [state, setState] = useState({ isActive, count: 0 });
  if (state.isActive !== isActive) {
    setState({ isActive, count: isActive ? state.count : state.count + 1 });
  }
  return state.count;
}

export function DeviceCardTextInput({
  ref,
  text,
  highlights,
  onEdit,
  onSelectionChange,
  ...inputProps
}: CardTextInputProps) {
  const inputRef = useRef<TextInput>(null);
  useImperativeHandle(ref, () => ({
    focus: () => inputRef.current?.focus(),
    setSelection: ({ start, end }) => inputRef.current?.setSelection(start, end),
  }));

  // TextInput reverts native text only when `value` is a string, and spans exclude `value`.
  const [wasEditRefused, setWasEditRefused] = useState(false);
  const shouldRenderSpans = highlights !== undefined && !wasEditRefused;

  // iOS ignores a style-only update of a text with emoji, so only a new view removes highlights.
  const highlightRemovalCount = useDeactivationCount(highlights !== undefined);

  return (
    <TextInput
      key={Platform.OS === 'ios' ? highlightRemovalCount : 0}
      ref={inputRef}
      {...inputProps}
      multiline
      textAlignVertical="top"
      // The default strategies of TextInput and Text differ on Android; both must wrap alike.
      textBreakStrategy="simple"
      disableFullscreenUI
      importantForAutofill="no"
      value={shouldRenderSpans ? undefined : text}
      onChangeText={(nextText) => setWasEditRefused(!onEdit(nextText))}
      onSelectionChange={(event) => onSelectionChange(event.nativeEvent.selection)}
    >
      {shouldRenderSpans ? (
        <Text>
          {text.slice(0, highlights.range.start)}
          {highlights.spans}
          {text.slice(highlights.range.end)}
        </Text>
      ) : undefined}
    </TextInput>
  );
}
