import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { advanceTime, renderEditor } from '@test/renderApplication';
import { chooseEditorAction, typeText } from '@test/userActions';

const actions = [
  [
    'Copy',
    (services) => services.clipboard.copyText,
    'Nothing to copy',
    "Couldn't copy, try again",
  ],
  [
    'Share',
    (services) => services.textSharer.shareText,
    'Nothing to export',
    "Couldn't share, try again",
  ],
  [
    'Export PDF',
    (services) => services.pdfExporter.exportPdf,
    'Nothing to export',
    'Export failed, try again',
  ],
  [
    'Export text file',
    (services) => services.files.shareTextFile,
    'Nothing to export',
    'Export failed, try again',
  ],
];

describe.each(actions)('%s', (actionName, getMethod, emptyMessage, failureMessage) => {
  test('on an empty card shows a toast and makes no call', async () => {
    const { services } = await renderEditor();
    await chooseEditorAction(actionName);
    expect(screen.getByText(emptyMessage)).toBeOnTheScreen();
    expect(getMethod(services)).not.toHaveBeenCalled();
  });

  test('reports a failure', async () => {
    const { services } = await renderEditor({ body: 'Text' });
    getMethod(services).mockRejectedValue(new Error('Simulated failure'));
    await chooseEditorAction(actionName);
    expect(screen.getByText(failureMessage)).toBeOnTheScreen();
  });
});

test('Share sends edits that are not yet saved', async () => {
  const { services } = await renderEditor();
  typeText('Hi');
  await chooseEditorAction('Share');
  expect(services.textSharer.shareText).toHaveBeenCalledWith('Essay', 'Hi');
});

test('a second tap during an export starts no second export', async () => {
  const { services } = await renderEditor({ body: 'Text' });
  services.files.shareTextFile.mockReturnValue(new Promise(() => {}));
  await chooseEditorAction('Export text file');
  await chooseEditorAction('Export text file');
  expect(services.files.shareTextFile).toHaveBeenCalledTimes(1);
});

test('the spinner shows until the PDF is rendered, not while the sheet is open', async () => {
  const { services } = await renderEditor({ body: 'Text' });
  services.pdfExporter.exportPdf.mockImplementation(
    (_content, _paperSize, onRendered) => new Promise(() => setTimeout(onRendered, 900)),
  );
  await chooseEditorAction('Export PDF');
  expect(screen.getByText('Preparing PDF…')).toBeOnTheScreen();
  await advanceTime(900);
  expect(screen.queryByText('Preparing PDF…')).toBeNull();
});

test('a toast is announced', async () => {
  await renderEditor({ body: 'Text' });
  await chooseEditorAction('Copy');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Copied');
});

test('a toast disappears after 2.6 s', async () => {
  await renderEditor({ body: 'Text' });
  await chooseEditorAction('Copy');
  await advanceTime(2_600);
  expect(screen.queryByText('Copied')).toBeNull();
});
