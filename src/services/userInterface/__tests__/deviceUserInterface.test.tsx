import { fireEvent, render, screen } from '@testing-library/react-native';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance, Platform, Text, TextInput } from 'react-native';

import { inputCommands, installNativeMocks } from '@test/nativeMocks';

import { deviceUserInterface } from '../deviceUserInterface';

jest.mock('expo-system-ui', () => ({ setBackgroundColorAsync: jest.fn() }));

const { CardTextInput, applySystemTheme } = deviceUserInterface;
const highlights = { range: { start: 2, end: 5 }, spans: <Text>cat</Text> };

function buildInput(props) {
  return (
    <CardTextInput
      aria-label="Card text"
      text="a cat sat"
      onEdit={() => true}
      onFocus={jest.fn()}
      onSelectionChange={jest.fn()}
      {...props}
    />
  );
}

const getInput = () => screen.getByLabelText('Card text');

describe('CardTextInput', () => {
  beforeEach(installNativeMocks);

  test('does not set maxLength, which would truncate silently', () => {
    render(buildInput());
    expect(getInput().props.maxLength).toBeUndefined();
  });

  test('passes highlighted text as children and no value, since Android rejects both', () => {
    render(buildInput({ highlights }));
    expect(getInput()).toHaveTextContent('a cat sat');
    expect(getInput().props.value).toBeUndefined();
  });

  test('reverts a refused edit of highlighted text through value', () => {
    render(buildInput({ highlights, onEdit: () => false }));
    fireEvent.changeText(getInput(), 'too long');
    expect(getInput().props.value).toBe('a cat sat');
  });

  test.each([
    ['removing the highlights', { highlights }, {}],
    ['a theme change', { keyboardAppearance: 'light' }, { keyboardAppearance: 'dark' }],
  ])('%s replaces the native view on iOS only', (_name, initialProps, nextProps) => {
    render(buildInput(initialProps));
    const initialInstance = screen.UNSAFE_getByType(TextInput).instance;
    screen.rerender(buildInput(nextProps));
    const isReplaced = screen.UNSAFE_getByType(TextInput).instance !== initialInstance;
    expect(isReplaced).toBe(Platform.OS === 'ios');
  });

  test('a replaced native view takes over the focus and the selection', () => {
    render(buildInput({ highlights }));
    fireEvent(getInput(), 'focus');
    fireEvent(getInput(), 'selectionChange', { nativeEvent: { selection: { start: 4, end: 4 } } });
    screen.rerender(buildInput());
    expect(getInput().props.autoFocus).toBe(true);
    expect(inputCommands.setSelection.mock.calls).toEqual(Platform.OS === 'ios' ? [[4, 4]] : []);
  });

  test('a drag over the unfocused input is claimed by its parent on iOS only', () => {
    render(buildInput());
    const isClaimed = screen.root.props.onMoveShouldSetResponder?.({ nativeEvent: { pageY: 20 } });
    expect(isClaimed ?? false).toBe(Platform.OS === 'ios');
  });
});

describe('applySystemTheme', () => {
  test.each([
    ['system', 'unspecified'],
    ['dark', 'dark'],
  ])('sets the colour scheme of the theme %s to %s', (theme, expected) => {
    const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
    applySystemTheme(theme, 'black');
    expect(setColorScheme).toHaveBeenLastCalledWith(expected);
  });

  test('sets the background of the window', () => {
    applySystemTheme('light', 'white');
    expect(setBackgroundColorAsync).toHaveBeenLastCalledWith('white');
  });
});
