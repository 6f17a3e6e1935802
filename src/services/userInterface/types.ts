import type { ComponentType, ReactNode, Ref } from 'react';
import type { StyleProp, TextInputProps, TextStyle } from 'react-native';

import type { Settings } from '@/cards';
import type { TextRange } from '@/text';

export interface CardTextInputHandle {
  focus(): void;
  /** Also scrolls the selection into view. */
  setSelection(range: TextRange): void;
}

/** `spans` are nested `Text` elements that draw `range` of the input's text. */
export type InputHighlights = { range: TextRange; spans: ReactNode };

export type CardTextInputProps = Pick<
  TextInputProps,
  | 'aria-label'
  | 'placeholder'
  | 'placeholderTextColor'
  | 'cursorColor'
  | 'keyboardAppearance'
  | 'autoFocus'
> & {
  ref: Ref<CardTextInputHandle>;
  text: string;
  highlights: InputHighlights | undefined;
  style: StyleProp<TextStyle>;
  /** Returns false to refuse the edit, which the input then reverts. */
  onEdit(nextText: string): boolean;
  onSelectionChange(range: TextRange): void;
  onFocus(): void;
  onBlur(): void;
};

/** The parts of React Native's user interface that only a phone implements. */
export interface UserInterfaceServices {
  CardTextInput: ComponentType<CardTextInputProps>;
  /** Runs `onBack` instead of leaving the screen, until the returned function is called. */
  interceptBackButton(onBack: () => void): () => void;
  /** Themes what the system draws: keyboards, share sheets and the window behind the app. */
  applySystemTheme(theme: Settings['theme'], backgroundColor: string): void;
}
