import { useEffect, useImperativeHandle, useRef, useState } from 'react';
import { Platform, StyleSheet, Text, TextInput, View } from 'react-native';

import type { TextRange } from '@/text';

import type { CardTextInputProps } from './types';
import { useDragInterceptor } from './useDragInterceptor';
import { useNativeViewKey } from './useNativeViewKey';

export function DeviceCardTextInput({
  ref,
  text,
  highlights,
  autoFocus = false,
  onEdit,
  onSelectionChange,
  onFocus,
  onBlur,
  ...inputProps
}: CardTextInputProps) {
  const inputRef = useRef<TextInput>(null);
  const selectionRef = useRef<TextRange>(undefined);
  useImperativeHandle(ref, () => ({
    focus: () => inputRef.current?.focus(),
    setSelection(range) {
      selectionRef.current = range;
      inputRef.current?.setSelection(range.start, range.end);
    },
  }));

  // A replaced native view takes over the focus, through autoFocus, and the selection.
  const [isFocused, setIsFocused] = useState(autoFocus);
  const viewKey = useNativeViewKey(highlights !== undefined, inputProps.keyboardAppearance);
  useEffect(() => {
    const selection = selectionRef.current;
    if (selection) inputRef.current?.setSelection(selection.start, selection.end);
  }, [viewKey]);

  // TextInput reverts native text only when `value` is a string, and spans exclude `value`.
  const [wasEditRefused, setWasEditRefused] = useState(false);
  const shouldRenderSpans = highlights !== undefined && !wasEditRefused;

  const dragHandlers = useDragInterceptor(!isFocused);

  return (
    <View {...dragHandlers} style={styles.container}>
      <TextInput
        key={viewKey}
        ref={inputRef}
        {...inputProps}
        multiline
        autoFocus={isFocused}
        textAlignVertical="top"
        // The default strategies of TextInput and Text differ on Android; both must wrap alike.
        textBreakStrategy="simple"
        disableFullscreenUI
        importantForAutofill="no"
        rejectResponderTermination={false}
        value={shouldRenderSpans ? undefined : text}
        onChangeText={(nextText) => setWasEditRefused(!onEdit(nextText))}
        onSelectionChange={({ nativeEvent }) => {
          selectionRef.current = nativeEvent.selection;
          onSelectionChange(nativeEvent.selection);
        }}
        onFocus={() => {
          setIsFocused(true);
          setWasEditRefused(false);
          onFocus();
        }}
        onBlur={() => {
          setIsFocused(false);
          onBlur();
        }}
      >
        {shouldRenderSpans ? (
          <Text>
            {text.slice(0, highlights.range.start)}
            {highlights.spans}
            {text.slice(highlights.range.end)}
          </Text>
        ) : undefined}
      </TextInput>
    </View>
  );
}

const styles = StyleSheet.create({
  // iOS centres glyphs on their line in a Text but not in a TextInput, where they sit lower.
  container: { flex: 1, marginTop: Platform.OS === 'ios' ? -3 : 0 },
});
