import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { clearCache, readCacheFiles, writeCacheFile } from '@test/fakes/cacheFiles';

import { pdfExporter } from '../pdfExporter';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const content = { title: 'My essay', body: 'First paragraph' };

function getPrintOptions() {
  return jest.mocked(printToFileAsync).mock.lastCall?.[0];
}

beforeEach(() => {
  clearCache();
  jest.mocked(shareAsync).mockReset();
  jest
    .mocked(printToFileAsync)
    .mockReset()
    .mockImplementation(async () => ({
      uri: writeCacheFile('Print', 'random-id.pdf', '%PDF').uri,
      numberOfPages: 1,
    }));
});

describe('pdfExporter', () => {
  it('prints the title and the text', async () => {
    await pdfExporter.exportPdf(content, 'letter');

    expect(getPrintOptions()?.html).toContain('My essay</h1>\n<p dir="ltr">First paragraph</p>');
  });

  it('shares the printed file under the title', async () => {
    await pdfExporter.exportPdf(content, 'letter');

    expect(readCacheFiles()).toEqual({ 'Export/My essay.pdf': '%PDF' });
    expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/\/Export\/My%20essay\.pdf$/), {
      mimeType: 'application/pdf',
    });
  });

  it.each([
    ['letter', 612, 792],
    ['a4', 595, 842],
  ] as const)('prints on %s paper', async (paperSize, width, height) => {
    await pdfExporter.exportPdf(content, paperSize);

    expect(getPrintOptions()).toMatchObject({ width, height });
  });

  it('sets the margins in the options on iOS and in CSS on Android, never in both', async () => {
    await pdfExporter.exportPdf(content, 'a4');

    const pageRule = getPrintOptions()?.html?.match(/@page \{.*\}/)?.[0];
    expect({ pageRule, margins: getPrintOptions()?.margins }).toEqual(
      Platform.OS === 'ios'
        ? { pageRule: '@page { size: a4; }', margins: { top: 51, right: 51, bottom: 51, left: 51 } }
        : { pageRule: '@page { size: a4; margin: 51pt; }', margins: undefined },
    );
  });

  it.each([
    ['../a/b:c?', 'a b c.pdf'],
    ['<b>&"', 'b &.pdf'],
    ['🎉 {猫}', '🎉 {猫}.pdf'],
  ])('keeps the file for the title %j in the export directory', async (title, fileName) => {
    await pdfExporter.exportPdf({ ...content, title }, 'letter');

    expect(readCacheFiles()).toEqual({ [`Export/${fileName}`]: '%PDF' });
  });

  it('starts one export for a double tap', async () => {
    await Promise.all([pdfExporter.exportPdf(content, 'a4'), pdfExporter.exportPdf(content, 'a4')]);

    expect(printToFileAsync).toHaveBeenCalledTimes(1);
    expect(shareAsync).toHaveBeenCalledTimes(1);
  });

  it.each([
    ['printing', printToFileAsync],
    ['sharing', shareAsync],
  ])('works again after %s has failed', async (_, failingFunction) => {
    jest.mocked(failingFunction).mockRejectedValueOnce(new Error('Native failure'));

    await expect(pdfExporter.exportPdf(content, 'a4')).rejects.toThrow('Native failure');
    jest.mocked(shareAsync).mockClear();
    await pdfExporter.exportPdf(content, 'a4');

    expect(shareAsync).toHaveBeenCalledTimes(1);
  });

  it('calls onRendered before the sheet opens', async () => {
    const onRendered = jest.fn(() => jest.mocked(shareAsync).mock.calls.length);

    await pdfExporter.exportPdf(content, 'a4', onRendered);

    expect(onRendered).toHaveReturnedWith(0);
  });
});
