import { useImperativeHandle, useLayoutEffect, useRef } from 'react';
import { StyleSheet, Text, TextInput, View } from 'react-native';

import type { CardTextInputProps, InputHighlights } from '@/services/userInterface/types';

/** A browser scrolls to the caret only on focus, so focus visits the textarea without an event. */
function scrollCaretIntoView(textarea: HTMLTextAreaElement) {
  const focusedElement = document.activeElement;
  const controller = new AbortController();
  for (const type of ['focusin', 'focusout']) {
    window.addEventListener(type, (event) => event.stopPropagation(), {
      capture: true,
      signal: controller.signal,
    });
  }
  textarea.blur();
  textarea.focus();
  if (focusedElement !== textarea) textarea.blur();
  if (focusedElement instanceof HTMLElement) focusedElement.focus();
  controller.abort();
}

/** A textarea cannot hold spans, so a copy of the text behind it draws the highlights. */
export function BrowserCardTextInput({
  ref,
  text,
  highlights,
  style,
  onEdit,
  onSelectionChange,
  ...inputProps
}: CardTextInputProps) {
  // In react-native-web, the ref of a multiline TextInput is its textarea.
  const inputRef = useRef<TextInput & HTMLTextAreaElement>(null);
  const copyRef = useRef<View & HTMLDivElement>(null);

  useImperativeHandle(ref, () => ({
    focus: () => inputRef.current?.focus(),
    setSelection({ start, end }) {
      if (!inputRef.current) return;
      inputRef.current.setSelectionRange(start, start);
      scrollCaretIntoView(inputRef.current);
      inputRef.current.setSelectionRange(start, end);
    },
  }));

  function alignCopy() {
    if (!copyRef.current || !inputRef.current) return;
    copyRef.current.style.transform = `translateY(${-inputRef.current.scrollTop}px)`;
  }
  const hasHighlights = highlights !== undefined;
  useLayoutEffect(alignCopy, [hasHighlights]);

  return (
    <View style={styles.container}>
      {highlights && (
        <View ref={copyRef} id="input-highlights" aria-hidden style={styles.copy}>
          <HighlightedCopy text={text} highlights={highlights} style={style} />
        </View>
      )}
      <TextInput
        ref={inputRef}
        {...inputProps}
        multiline
        value={text}
        style={[style, styles.input]}
        onChangeText={onEdit}
        onScroll={alignCopy}
        onSelectionChange={(event) => onSelectionChange(event.nativeEvent.selection)}
      />
    </View>
  );
}

type HighlightedCopyProps = Pick<CardTextInputProps, 'text' | 'style'> & {
  highlights: InputHighlights;
};

/** The lines above the highlights are a block of their own, which typing does not lay out again. */
function HighlightedCopy({ text, highlights: { range, spans }, style }: HighlightedCopyProps) {
  const lineStart = text.slice(0, range.start).lastIndexOf('\n') + 1;
  const copyStyle = [style, styles.copyText];
  return (
    <>
      <Text style={[copyStyle, styles.precedingLines]}>{text.slice(0, lineStart)}</Text>
      <Text style={[copyStyle, styles.highlightedLines]}>
        {text.slice(lineStart, range.start)}
        {spans}
        {text.slice(range.end, range.end + 100)}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden' },
  input: { position: 'relative' },
  copy: { position: 'absolute', top: 0, left: 0, right: 0 },
  copyText: { flexGrow: 0, flexShrink: 0, flexBasis: 'auto', color: 'transparent' },
  precedingLines: { paddingBottom: 0 },
  highlightedLines: { paddingTop: 0 },
});
