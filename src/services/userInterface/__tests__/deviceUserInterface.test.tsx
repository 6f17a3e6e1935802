import { fireEvent, render, screen } from '@testing-library/react-native';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance, Platform, Text, TextInput } from 'react-native';

import { deviceUserInterface } from '../deviceUserInterface';

jest.mock('expo-system-ui', () => ({ setBackgroundColorAsync: jest.fn() }));

const { CardTextInput, applySystemTheme } = deviceUserInterface;
const highlights = { range: { start: 2, end: 5 }, spans: <Text>cat</Text> };

function buildInput(props) {
  return <CardTextInput aria-label="Card text" text="a cat sat" onEdit={() => true} {...props} />;
}

const getInput = () => screen.getByLabelText('Card text');

describe('CardTextInput', () => {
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

  test('removing the highlights replaces the native view on iOS only', () => {
    render(buildInput({ highlights }));
    const initialInstance = screen.UNSAFE_getByType(TextInput).instance;
    screen.rerender(buildInput());
    const isReplaced = screen.UNSAFE_getByType(TextInput).instance !== initialInstance;
    expect(isReplaced).toBe(Platform.OS === 'ios');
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
