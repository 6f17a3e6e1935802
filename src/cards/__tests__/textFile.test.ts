import {
  deriveTitleFromFileName,
  MAX_BODY_LENGTH,
  MAX_TEXT_FILE_BYTE_COUNT,
  parseTextFile,
} from '..';

describe('parseTextFile', () => {
  it.each([
    ['LF', 'Café\n\n猫 🎉\n'],
    ['CRLF', 'Café\r\n\r\n猫 🎉\r\n'],
    ['CR', 'Café\r\r猫 🎉\r'],
    ['a byte order mark', '\uFEFFCafé\r\n\r\n猫 🎉\r\n'],
  ])('reads the same body from a file with %s', (_, text) => {
    expect(parseTextFile(Buffer.from(text))).toEqual({ body: 'Café\n\n猫 🎉\n' });
  });

  it.each([
    ['Latin-1', Buffer.from('Café', 'latin1')],
    ['UTF-16 with a byte order mark', Buffer.from('\uFEFFHello', 'utf16le')],
    ['UTF-16 without a byte order mark', Buffer.from('Hello', 'utf16le')],
    ['a truncated character', Buffer.from('猫').subarray(0, 2)],
  ])('refuses %s', (_, bytes) => {
    expect(parseTextFile(bytes)).toEqual({ failure: 'notUtf8Text' });
  });

  it('applies the card limit after converting CRLF', () => {
    const lineCount = MAX_BODY_LENGTH / 2;

    expect(parseTextFile(Buffer.from('a\r\n'.repeat(lineCount)))).toEqual({
      body: 'a\n'.repeat(lineCount),
    });
  });

  it('refuses a text one character over the card limit', () => {
    expect(parseTextFile(Buffer.from('a'.repeat(MAX_BODY_LENGTH + 1)))).toEqual({
      failure: 'overCardLimit',
    });
  });

  it('accepts a full Japanese card at the largest file size', () => {
    const body = '猫'.repeat(MAX_BODY_LENGTH);
    const bytes = Buffer.from(`\uFEFF${body}`);

    expect(bytes).toHaveLength(MAX_TEXT_FILE_BYTE_COUNT);
    expect(parseTextFile(bytes)).toEqual({ body });
  });
});

describe('deriveTitleFromFileName', () => {
  it.each([
    ['Chapter 1.txt', 'Chapter 1'],
    ['NOTES.MD', 'NOTES'],
    ['draft.v2.txt', 'draft.v2'],
    ['Cafe\u0301.txt', 'Caf\u00E9'],
    [' .txt', 'Untitled'],
    [`${'a'.repeat(150)}.txt`, 'a'.repeat(100)],
  ])('titles %j as %j', (fileName, expectedTitle) => {
    expect(deriveTitleFromFileName(fileName)).toBe(expectedTitle);
  });
});
