import { findChangeEnd } from '../findChangeEnd';

test.each([
  ['one three', 'one two |three'],
  ['one two three', 'one |three'],
  ['helo', 'hell|o'],
  ['hello', 'hel|o'],
  ['a cat sat', 'a dog| sat'],
  ['', 'text|'],
  ['text', '|'],
])('from "%s" the change ends at "%s"', (previousText, markedText) => {
  expect(findChangeEnd(previousText, markedText.replace('|', ''))).toBe(markedText.indexOf('|'));
});
