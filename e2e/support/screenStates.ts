import { readFileSync } from 'node:fs';

import { buildCard } from '../../test/factories';
import {
  buildRecords,
  chooseChip,
  chooseEditorAction,
  chooseMenuItem,
  failStorageWrites,
  getButton,
  getCardText,
  openRowMenu,
  pickFiles,
  searchCard,
  startInEditor,
  startWithCards,
  startWithRecords,
} from './actions';
import { buildLongText, essayCard, sampleCards } from './texts';

const longTitle =
  'A very long working title that keeps going well past the edge of any phone, right up to the limit ok';
const fullCard = {
  title: longTitle,
  body: buildLongText(200_000),
  target: { kind: 'goal', unit: 'characters', amount: 199_999 },
};
const arabicCard = {
  title: 'رسالة إلى صديق',
  body: 'مرحبا يا صديقي. كيف حالك اليوم؟ أكتب إليك من مدينة صغيرة على البحر، والبحر هنا هادئ.\n\nسأعود في الربيع.',
};
const japaneseCard = {
  title: '朝の散歩 🐈',
  body: '今朝は早く起きて、川沿いを歩いた。猫が橋の上で寝ていた。👩‍👩‍👧\n\n帰り道にも、同じ猫がいた。',
};

const backupContent = readFileSync(`${__dirname}/../../test/fixtures/version1/backup.json`);

/** Each step is an async function of the page. */
function chainSteps(...steps) {
  return async (page) => {
    for (const step of steps) await step(page);
  };
}

const openList = (page) => startWithCards(page, sampleCards);
const openEditor = (card) => (page) => startInEditor(page, card);
const openEssay = openEditor(essayCard);
const pressButton = (name) => (page) => getButton(page, name).click();
const pressChip = (name) => (page) => chooseChip(page, name);
const runAction = (name) => (page) => chooseEditorAction(page, name);
const runRowAction = (name) => chainSteps(openRowMenu, (page) => chooseMenuItem(page, name));
const fillField = (label, value) => (page) =>
  page.getByRole('textbox', { name: label }).fill(value);
const enterQuery = (query) => (page) => searchCard(page, query);
const waitForText = (text) => (page) =>
  page.getByText(text).filter({ visible: true }).first().waitFor();
const scrollToText = (text) => (page) =>
  page.getByText(text, { exact: true }).evaluate((element) => element.scrollIntoView());
const runBeforeStart = (script) => (page) => page.addInitScript(script);
const openAdvanced = chainSteps(openEssay, runAction('Advanced'));
const openSettings = chainSteps(openList, pressButton('Settings'));

/** Every screen and state, by name. The screenshots and the accessibility test both visit them. */
export const screenStates = {
  'list-empty': chainSteps((page) => page.goto('/'), waitForText('No cards yet')),
  'list-loading': chainSteps(
    // AsyncStorage's multiGet awaits each value, so a pending promise keeps the list loading.
    runBeforeStart(() => {
      Storage.prototype.getItem = (key) => (key.startsWith('card:') ? new Promise(() => {}) : null);
    }),
    openList,
  ),
  'list-load-failure': chainSteps(
    runBeforeStart(() => {
      Storage.prototype.key = () => {
        throw new Error('Simulated read failure');
      };
    }),
    openList,
    waitForText('Try again'),
  ),
  list: openList,
  'list-scripts': (page) =>
    startWithCards(page, [fullCard, arabicCard, japaneseCard, {}].map(buildCard)),
  'list-unreadable-card': (page) =>
    startWithRecords(page, { ...buildRecords(sampleCards), 'card:corrupt': '{' }),
  'list-search': chainSteps(openList, fillField('Search cards', 'the river')),
  'list-search-no-results': chainSteps(openList, fillField('Search cards', 'zebra')),
  'list-menu': chainSteps(openList, openRowMenu),
  'list-toast-duplicated': chainSteps(openList, runRowAction('Duplicate')),
  'list-toast-failure': chainSteps(openList, failStorageWrites, runRowAction('Duplicate')),
  'list-toast-delete-failed': chainSteps(
    openList,
    failStorageWrites,
    runRowAction('Delete'),
    pressButton('Delete'),
  ),
  'dialog-new-card': chainSteps(openList, pressButton('Add card')),
  'dialog-title-too-long': chainSteps(
    openList,
    runRowAction('Rename'),
    fillField('Title', `${longTitle}!`),
  ),
  'dialog-delete': chainSteps(openList, runRowAction('Delete')),
  'list-toast-deleted': chainSteps(openList, runRowAction('Delete'), pressButton('Delete')),
  'editor-empty': openEditor({}),
  editor: openEssay,
  'editor-full-card': openEditor(fullCard),
  'editor-arabic': chainSteps(openEditor(arabicCard), enterQuery('البحر')),
  'editor-japanese': chainSteps(openEditor(japaneseCard), enterQuery('猫')),
  'editor-goal-reached': openEditor(sampleCards[1]),
  'editor-over-limit': openEditor(sampleCards[2]),
  'editor-selection': chainSteps(openEditor(fullCard), (page) =>
    getCardText(page).press('ControlOrMeta+a'),
  ),
  'editor-menu': chainSteps(openEssay, pressButton('More options')),
  'editor-search': chainSteps(openEssay, enterQuery('clock'), pressButton('Next match')),
  'editor-search-no-matches': chainSteps(openEssay, enterQuery('zebra')),
  'editor-search-many-matches': chainSteps(
    openEditor(fullCard),
    enterQuery('e'),
    pressButton('Previous match'),
  ),
  'editor-typing-with-query': chainSteps(openEssay, enterQuery('clock'), (page) =>
    getCardText(page).focus(),
  ),
  'editor-replace': chainSteps(
    openEssay,
    enterQuery('clock'),
    pressButton('Show replace'),
    fillField('Replace with', 'watch'),
    pressButton('Replace'),
  ),
  'editor-save-failure': chainSteps(
    openEssay,
    failStorageWrites,
    (page) => getCardText(page).press('A'),
    waitForText("Couldn't save"),
  ),
  'list-save-failure': chainSteps(
    openEssay,
    failStorageWrites,
    (page) => getCardText(page).press('A'),
    pressButton('Back'),
    waitForText("Couldn't save"),
  ),
  'editor-toast-copy-failed': chainSteps(
    openEssay,
    (page) =>
      page.evaluate(() => {
        navigator.clipboard.writeText = document.execCommand = () => {
          throw new Error('Simulated clipboard failure');
        };
      }),
    runAction('Copy'),
    waitForText("Couldn't copy"),
  ),
  'editor-toast-share-failed': chainSteps(
    openEssay,
    (page) =>
      page.evaluate(() => {
        navigator.share = () => Promise.reject(new Error('Simulated share failure'));
      }),
    runAction('Share'),
    waitForText("Couldn't share"),
  ),
  'editor-toast-copied': chainSteps(openEssay, runAction('Copy')),
  'editor-toast-nothing-to-copy': chainSteps(openEditor({}), runAction('Copy')),
  'editor-toast-nothing-to-export': chainSteps(openEditor({}), runAction('Share')),
  'editor-toast-card-limit': chainSteps(openEditor(fullCard), (page) =>
    getCardText(page).press('A'),
  ),
  'editor-toast-export-failed': chainSteps(
    runBeforeStart(() =>
      Object.defineProperty(HTMLIFrameElement.prototype, 'contentWindow', { value: null }),
    ),
    openEssay,
    runAction('Export PDF'),
  ),
  'editor-export-spinner': chainSteps(
    runBeforeStart(() => (HTMLIFrameElement.prototype.addEventListener = () => {})),
    openEssay,
    runAction('Export PDF'),
  ),
  'dialog-target': chainSteps(openEssay, runAction('Length target')),
  'dialog-target-error': chainSteps(
    openEditor({}),
    runAction('Length target'),
    fillField('Amount', 'abc'),
    pressButton('Save'),
  ),
  advanced: chainSteps(openAdvanced, fillField('Look up a word', 'clock')),
  'advanced-empty': chainSteps(
    openEditor({}),
    runAction('Advanced'),
    fillField('Look up a word', 'two words'),
  ),
  'advanced-key-words': chainSteps(
    openEditor(fullCard),
    runAction('Advanced'),
    pressChip('Key words'),
    scrollToText('Top 10 words'),
  ),
  'advanced-phrases': chainSteps(
    openEditor(fullCard),
    runAction('Advanced'),
    pressChip('Phrases'),
    scrollToText('Top 10 phrases'),
  ),
  'advanced-more': chainSteps(openAdvanced, scrollToText('More')),
  'advanced-rules': chainSteps(openAdvanced, pressButton('How counts work'), scrollToText('Help')),
  settings: openSettings,
  'settings-about': chainSteps(openSettings, scrollToText('About')),
  'settings-toast-failure': chainSteps(openSettings, failStorageWrites, pressChip('Dark')),
  'dialog-restore-report': chainSteps(
    openSettings,
    (page) => pickFiles(page, 'Restore from backup', { 'backup.json': backupContent }),
    waitForText('restored'),
  ),
  'dialog-import-report': chainSteps(
    openSettings,
    (page) =>
      pickFiles(page, 'Import text files', { 'Notes.txt': 'Notes', 'Old.txt': [0xff, 0xfe] }),
    waitForText('imported'),
  ),
  'dialog-restore-failure': chainSteps(
    openSettings,
    (page) => pickFiles(page, 'Restore from backup', { 'recipes.json': '{}' }),
    waitForText("Couldn't restore"),
  ),
  crash: chainSteps(
    openList,
    (page) =>
      page.evaluate(() => {
        // React logs the error that it catches, and that error is the purpose of this state.
        console.error = () => {};
        const createElement = document.createElement.bind(document);
        document.createElement = (tagName) => {
          if (tagName === 'textarea') throw new Error('Simulated render failure');
          return createElement(tagName);
        };
      }),
    (page) => page.getByTestId('card-row').first().click(),
    waitForText('Something went wrong'),
  ),
  'card-not-found': chainSteps((page) => page.goto('/card/missing'), waitForText('Card not found')),
  'route-not-found': chainSteps((page) => page.goto('/missing'), waitForText('Nothing here')),
};

const SETTLE_DURATION_MS = 600;

/** Brings the page to the named state, then waits for debounces and animations to end. */
export async function visitScreenState(page, name) {
  await screenStates[name](page);
  await page.waitForTimeout(SETTLE_DURATION_MS);
}
