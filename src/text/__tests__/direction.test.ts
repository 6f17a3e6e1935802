import { detectTextDirection } from '..';

test.each([
  ['an empty text', '', 'ltr'],
  ['Latin before Hebrew', 'Hi שלום', 'ltr'],
  ['Hebrew before Latin', 'שלום hi', 'rtl'],
  ['Arabic after neutral characters', '12. «😀 مرحبا', 'rtl'],
  ['Latin after Arabic digits', '٣ cats', 'ltr'],
  ['a supplementary right-to-left script', '𞤀𞤣', 'rtl'],
  ['a right-to-left mark', '\u200fabc', 'rtl'],
  ['a left-to-right mark', '\u200eשלום', 'ltr'],
])('detects the direction of %s', (_name, text, expected) => {
  expect(detectTextDirection(text)).toBe(expected);
});
