import { readFileSync } from 'node:fs';

import { buildCard } from '@test/factories';
import { VERSION_1_CARDS } from '@test/fixtures/version1/expectedCards';

import { parseBackup, serializeBackup } from '..';

const version1Bytes = readFileSync(require.resolve('@test/fixtures/version1/backup.json'));

function encodeBackup(fields: object): Uint8Array {
  return Buffer.from(JSON.stringify({ format: 'inktally-backup', schemaVersion: 1, ...fields }));
}

describe('parseBackup', () => {
  it('opens the version 1 fixture', () => {
    expect(parseBackup(version1Bytes)).toEqual({ cards: VERSION_1_CARDS, invalidCardCount: 0 });
  });

  it('opens a backup saved again with a byte order mark and CRLF', () => {
    const bytes = Buffer.from(`\uFEFF${version1Bytes.toString().replaceAll('\n', '\r\n')}`);

    expect(parseBackup(bytes)).toEqual({ cards: VERSION_1_CARDS, invalidCardCount: 0 });
  });

  it('keeps the valid cards beside invalid ones', () => {
    const card = buildCard();
    const bytes = encodeBackup({ cards: [null, card, buildCard({ id: '../settings' })] });

    expect(parseBackup(bytes)).toEqual({ cards: [card], invalidCardCount: 2 });
  });

  it.each([
    ['an empty file', Buffer.from(''), 'notBackup'],
    ['other JSON', Buffer.from('{"cards":[]}'), 'notBackup'],
    ['a truncated backup', version1Bytes.subarray(0, 200), 'notBackup'],
    ['UTF-16', Buffer.from(`\uFEFF${version1Bytes.toString()}`, 'utf16le'), 'notUtf8Text'],
    ['a backup without a card array', encodeBackup({ cards: {} }), 'damaged'],
    ['a newer version', encodeBackup({ schemaVersion: 2, documents: [] }), 'newerVersion'],
  ])('refuses %s', (_, bytes, failure) => {
    expect(parseBackup(bytes)).toEqual({ failure });
  });
});

describe('serializeBackup', () => {
  it('writes the version 1 format', () => {
    const bytes = serializeBackup(VERSION_1_CARDS, new Date('2027-01-10T08:00:00Z'));

    expect(JSON.parse(Buffer.from(bytes).toString())).toEqual(JSON.parse(version1Bytes.toString()));
  });

  it('preserves control characters, a byte order mark and a lone surrogate in the text', () => {
    const cards = [buildCard({ body: '\uFEFF\0\r\n\u2028\uD83D ' })];

    expect(parseBackup(serializeBackup(cards, new Date()))).toEqual({ cards, invalidCardCount: 0 });
  });

  it('throws for a card that could not be restored', () => {
    expect(() => serializeBackup([buildCard({ title: '' })], new Date())).toThrow();
  });
});
