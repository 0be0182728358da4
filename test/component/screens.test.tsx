import { screen } from '@testing-library/react-native';
import { encodeSetlistPayload } from '@/domain/setlist-link';
import en from '@/locales/en.json';
import { SETLIST } from './support/library';
import { setWindowSize, TABLET_WINDOW } from './support/phone';
import { launchApp, openScreen, signInAsAdmin } from './support/test-app';

const byTestId = (testId: string) => () => screen.findAllByTestId(testId);
const byText = (text: string | RegExp) => () => screen.findAllByText(text);

/** Each path, with a query for content that appears only once the screen has loaded. */
const READER_SCREENS = {
  '/': byTestId('board-entry'),
  '/search': byText(en.search.prompt),
  '/favorites': byText(en.favorites.empty),
  '/more': byText(/2 hymns/),
  '/settings': byTestId('font-slider'),
  '/indexes': byTestId('index-row'),
  '/hymn/hymn-1': byTestId('reader-related'),
  '/present/hymn-1': byTestId('present-position'),
  '/lists/list-1': byTestId('list-entry'),
  [`/list?payload=${encodeSetlistPayload(SETLIST)}`]: byText(en.lists.saveShared),
  '/sign-in': byTestId('sign-in-google'),
  '/unknown': byText(en.notFound.title),
};

const ADMIN_SCREENS = {
  '/admin': byTestId('admin-row'),
  '/admin/hymn/hymn-1': byTestId('editor-lyrics'),
  '/admin/swap': byText('The Lantern'),
  '/admin/rearrange': byTestId('rearrange-row'),
  '/admin/transfer': byText('The Lantern'),
  '/admin/filters': byTestId('filter-entry'),
  '/admin/boards': byText(SETLIST.name),
  '/admin/boards/board-1': byTestId('list-entry'),
  '/admin/import': byText(en.import.chooseFiles),
  '/admin/export': byText(en.export.formats.json),
  '/admin/history': byTestId('history-row'),
  '/admin/history/1': byTestId('diff-added'),
  '/admin/retire': byText(en.retire.hint),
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
