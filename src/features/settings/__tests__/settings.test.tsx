import { screen } from '@testing-library/react-native';

import { buildCard, buildPickedFile } from '@test/factories';
import { createFakeServices } from '@test/fakes/createFakeServices';
import { pressHardwareBack } from '@test/nativeMocks';
import { renderApplication, renderWithCards, restartApplication } from '@test/renderApplication';
import {
  chooseChip,
  chooseEditorAction,
  getCardInput,
  openRow,
  pressButton,
} from '@test/userActions';
import { darkColorRoles } from '@/design/theme/colors';

async function openSettings(cards = []) {
  const services = await renderWithCards(cards);
  await pressButton('Settings');
  return services;
}

async function reopenCard() {
  await pressButton('Back');
  await openRow();
}

describe('preferences', () => {
  test('the theme survives a restart', async () => {
    const services = await openSettings();
    await chooseChip('Dark');
    await restartApplication(services);
    expect(screen.getByText('Cards')).toHaveStyle({ color: darkColorRoles.onSurface });
  });

  test('no screen is drawn before the stored theme is known', async () => {
    const services = createFakeServices();
    services.settingsStorage.load.mockReturnValue(new Promise(() => {}));
    await renderApplication(services);
    expect(screen.toJSON()).toBeNull();
  });

  test('the text size changes the sample', async () => {
    await openSettings();
    await chooseChip('Large');
    expect(screen.getByText('This is how your writing will look.')).toHaveStyle({ fontSize: 20 });
  });

  test('the text size changes the editor', async () => {
    await openSettings([buildCard()]);
    await chooseChip('Large');
    await reopenCard();
    expect(getCardInput()).toHaveStyle({ fontSize: 20 });
  });

  test('the paper size reaches the PDF export', async () => {
    const services = await openSettings([buildCard({ body: 'Text' })]);
    await chooseChip('A4');
    await reopenCard();
    await chooseEditorAction('Export PDF');
    expect(services.pdfExporter.exportPdf).toHaveBeenCalledWith(
      expect.anything(),
      'a4',
      expect.any(Function),
    );
  });

  test('a failed save says so and keeps the stored choice', async () => {
    const services = await openSettings();
    services.storage.shouldFailWrites = true;
    await chooseChip('Dark');
    expect(screen.getByText("Couldn't save the setting")).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'System' })).toBeChecked();
  });
});

describe('transfers', () => {
  test('an imported file appears in the list', async () => {
    const services = await openSettings();
    services.files.pickTextFiles.mockResolvedValue([buildPickedFile('Notes.md', 'Hello')]);
    await pressButton('Import text files');
    expect(screen.getByText('1 file imported')).toBeOnTheScreen();
    await pressButton('Done');
    await pressButton('Back');
    expect(screen.getByTestId('card-row')).toHaveTextContent(/^Notes.*Hello/);
  });

  test('a refused backup file is named in the report', async () => {
    const services = await openSettings();
    services.files.pickBackupFile.mockResolvedValue(buildPickedFile('recipes.json', '{}'));
    await pressButton('Restore from backup');
    expect(screen.getByText(/“recipes.json” isn't an Inktally backup/)).toBeOnTheScreen();
  });

  test('Back does not leave a running transfer', async () => {
    const services = await openSettings([buildCard()]);
    services.files.shareBackupFile.mockReturnValue(new Promise(() => {}));
    await pressButton('Back up all cards');
    await pressHardwareBack();
    expect(screen.getByText('Backing up…')).toBeOnTheScreen();
  });
});
