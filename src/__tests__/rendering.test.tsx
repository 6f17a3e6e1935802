import { screen } from '@testing-library/react-native';

import { buildCard } from '@test/factories';
import { changeAppState } from '@test/nativeMocks';
import { advanceTime, renderWithCards } from '@test/renderApplication';
import { openRow, pressButton, typeText } from '@test/userActions';
import * as cardListScreen from '@/features/card-list/CardListScreen';
import * as cardCountFooter from '@/features/card-list/components/CardCountFooter';
import * as countStrip from '@/features/editor/components/CountStrip';
import * as editorHeader from '@/features/editor/components/EditorHeader';
import * as liveCounts from '@/features/editor/components/LiveCounts';
import * as searchBar from '@/features/editor/components/SearchBar';
import * as textInputView from '@/features/editor/components/TextInputView';
import * as textSurface from '@/features/editor/components/TextSurface';
import * as editorScreen from '@/features/editor/EditorScreen';
import * as cardLayout from '@/navigation/CardLayout';
import * as counts from '@/text/counts';

const componentModules = [
  cardListScreen,
  cardCountFooter,
  cardLayout,
  editorScreen,
  editorHeader,
  countStrip,
  liveCounts,
  textSurface,
  textInputView,
  searchBar,
];
const renderSpies = componentModules.map((module) => {
  const [name] = Object.keys(module);
  const isMemoized = typeof module[name] !== 'function';
  return { name, spy: isMemoized ? jest.spyOn(module[name], 'type') : jest.spyOn(module, name) };
});
const computeTextCounts = jest.spyOn(counts, 'computeTextCounts');

function getRenderedComponentNames() {
  return renderSpies.filter(({ spy }) => spy.mock.calls.length > 0).map(({ name }) => name);
}

test('a keystroke and its autosave render only the counts and the input', async () => {
  await renderWithCards([buildCard({ body: 'Draft' })]);
  await openRow();
  typeText('a');
  jest.clearAllMocks();
  typeText('b');
  await advanceTime(1_000);
  expect(getRenderedComponentNames()).toEqual(['LiveCounts', 'TextInputView']);
});

test('a list of 1,000 cards counts only the rows near the viewport', async () => {
  await renderWithCards(Array.from({ length: 1_000 }, () => buildCard({ body: 'Draft' })));
  expect(computeTextCounts.mock.calls.length).toBeGreaterThan(0);
  expect(computeTextCounts.mock.calls.length).toBeLessThan(30);
});

test("the editor and the list reuse an unchanged card's counts", async () => {
  await renderWithCards([buildCard({ body: 'Draft' })]);
  await openRow();
  await pressButton('Back');
  expect(computeTextCounts).toHaveBeenCalledTimes(1);
});

test("a render of the hidden list does not rewind the editor's counts", async () => {
  await renderWithCards([buildCard({ body: 'word '.repeat(5_000) })]);
  await openRow();
  await advanceTime(400);
  typeText('one two');
  await advanceTime(200);
  await changeAppState('active');
  await advanceTime(200);
  typeText('s');
  expect(screen.getByText('Words 5,002')).toBeOnTheScreen();
});
