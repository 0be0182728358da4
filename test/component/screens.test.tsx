import { screen } from '@testing-library/react-native';
import { encodeSetlistPayload } from '@/domain/setlist-link';
import en from '@/locales/en.json';
import { SETLIST } from './support/library';
import { setWindowSize, TABLET_WINDOW } from './support/phone';
import { launchApp, openScreen, signInAsAdmin } from './support/test-app';

const createTestIdFinder = (testId: string) => () => screen.findAllByTestId(testId);
const createTextFinder = (text: string | RegExp) => () => screen.findAllByText(text);

/** Each path, with a query for content that appears only once the screen has loaded. */
const READER_SCREENS = {
  '/': createTestIdFinder('board-entry'),
  '/search': createTextFinder(en.search.prompt),
  '/favorites': createTextFinder(en.favorites.empty),
  '/more': createTextFinder(/2 hymns/),
  '/settings': createTestIdFinder('font-slider'),
  '/indexes': createTestIdFinder('index-row'),
  '/hymn/hymn-1': createTestIdFinder('reader-related'),
  '/present/hymn-1': createTestIdFinder('present-position'),
  '/lists/list-1': createTestIdFinder('list-entry'),
  [`/list?payload=${encodeSetlistPayload(SETLIST)}`]: createTextFinder(en.lists.saveShared),
  '/sign-in': createTestIdFinder('sign-in-google'),
  '/unknown': createTextFinder(en.notFound.title),
};

const ADMIN_SCREENS = {
  '/admin': createTestIdFinder('admin-row'),
  '/admin/hymn/hymn-1': createTestIdFinder('editor-lyrics'),
  '/admin/swap': createTextFinder('The Lantern'),
  '/admin/rearrange': createTestIdFinder('rearrange-row'),
  '/admin/transfer': createTextFinder('The Lantern'),
  '/admin/filters': createTestIdFinder('filter-entry'),
  '/admin/boards': createTextFinder(SETLIST.name),
  '/admin/boards/board-1': createTestIdFinder('list-entry'),
  '/admin/import': createTextFinder(en.import.chooseFiles),
  '/admin/export': createTextFinder(en.export.formats.json),
  '/admin/history': createTestIdFinder('history-row'),
  '/admin/history/1': createTestIdFinder('diff-added'),
  '/admin/retire': createTextFinder(en.retire.hint),
};

/** Browsers render these, and React Native does not. */
function listStringsOutsideText() {
  return screen.UNSAFE_root.findAll(({ type }) => typeof type === 'string' && type !== 'Text')
    .flatMap(({ children }) => children)
    .filter((child) => typeof child === 'string');
}

test.each(Object.entries(READER_SCREENS))('%s renders', async (path, findContent) => {
  launchApp();
  await screen.findAllByTestId('hymn-row');

  openScreen(path);

  expect((await findContent())[0]).toBeOnTheScreen();
  expect(listStringsOutsideText()).toEqual([]);
});

test.each(Object.entries(ADMIN_SCREENS))('%s renders after sign-in', async (path, findContent) => {
  launchApp(path);

  await signInAsAdmin();

  expect((await findContent())[0]).toBeOnTheScreen();
  expect(listStringsOutsideText()).toEqual([]);
});

test('a tablet renders the hymn list beside the Reader', async () => {
  setWindowSize(TABLET_WINDOW);

  launchApp('/hymn/hymn-1');

  expect(await screen.findByTestId('reader-lyrics')).toBeOnTheScreen();
  expect(await screen.findAllByTestId('hymn-row')).toHaveLength(2);
});

test('rotating a tablet keeps the selected tab', async () => {
  setWindowSize({ width: TABLET_WINDOW.height, height: TABLET_WINDOW.width });
  launchApp();
  await screen.findAllByTestId('hymn-row');
  openScreen('/favorites');
  await screen.findByText(en.favorites.empty);

  setWindowSize(TABLET_WINDOW);

  expect(await screen.findByText(en.reader.chooseHymn)).toBeOnTheScreen();
  expect(screen.getByRole('tab', { name: en.favorites.title })).toBeSelected();
});
