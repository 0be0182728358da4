import { readFileSync } from 'node:fs';
import { formatCalendarDate } from '@/domain/calendar-date';
import { answerForYoutube, YOUTUBE_URL } from './youtube-stand-in';

const IMPORTED_CSV = `Number,Title,Lyrics
21,A New Song,"Sing, for the tide is turning
And light is on the sea"
12a,A Second Setting,Wide as the water
1,Not the First Hymn,Some other words`;

function createTranslator(language) {
  const messages = JSON.parse(readFileSync(`locales/${language}.json`, 'utf8'));
  return (key) => key.split('.').reduce((node, name) => node[name], messages);
}

/** Calls `inspectScreen` with the name of each screen and state that a reader can reach. */
export async function tourReaderScreens({ app, remoteAdmin, server }, language, inspectScreen) {
  const { page } = app;
  const t = createTranslator(language);
  const closeDialog = () => app.pressButton(t('common.close'));
  const goBack = () => app.pressButton(t('common.back'));
  await answerForYoutube(page);
  await remoteAdmin.editHymn('sb-1', {
    audioUrl: `${server.url}/missing.mp3`,
    youtubeUrl: YOUTUBE_URL,
  });
  await remoteAdmin.publishBoard(
    formatCalendarDate(new Date()),
    ['sb-5', 'sb-12', 'sb-18'],
    [1, 3]
  );

  await page.route('**/meta', (route) => route.abort());
  await page.goto('/');
  await app.getText(t('hymns.emptyOffline')).waitFor();
  await inspectScreen('first-launch-offline');
  await page.unroute('**/meta');
  await app.launchApp();
  await inspectScreen('hymns');
  await app.getByTestId('filter-categories').click();
  await inspectScreen('filter');
  await closeDialog();

  await app.getByTestId('hymn-row').first().click();
  await inspectScreen('reader');
  await app.getByTestId('reader-text').click();
  await inspectScreen('reader-text');
  await closeDialog();
  await app.getByTestId('audio-play').click();
  await app.getButton(t('common.openExternally')).waitFor();
  await app.getByTestId('reader-sameTune').scrollIntoViewIfNeeded();
  await inspectScreen('reader-foot');
  await app.getByTestId('video-open').click();
  await inspectScreen('reader-video');
  await app.pressButton(t('video.close'));
  await app.getByTestId('reader-pin').click();
  await app.getByTestId('reader-menu').click();
  await inspectScreen('reader-menu');
  await app.pressButton(t('reader.immersive'));
  await inspectScreen('immersive');
  await app.pressButton(t('reader.leaveImmersive'));
  await app.getByTestId('reader-menu').click();
  await app.pressButton(t('present.title'));
  await inspectScreen('present');
  await closeDialog();
  await app.getByTestId('header-jump').last().click();
  await app.pressButton('1');
  await app.pressButton('2');
  await inspectScreen('jump');
  await closeDialog();
  await goBack();
  await app.getByTestId('board-entry').first().click();
  await inspectScreen('reader-in-list');
  await goBack();

  await app.openTab(t('favorites.title'));
  await inspectScreen('favorites');
  await app.pressButton(t('audio.stop'));
  await app.openTab(t('favorites.lists'));
  await inspectScreen('lists-empty');
  await app.pressButton(t('lists.create'));
  await app.getTextbox(t('fields.name')).fill('Evensong');
  await inspectScreen('list-name');
  await app.pressButton(t('common.save'));
  for (const reference of ['SB 4', 'LW 5']) {
    await app.pressButton(t('lists.addHymn'));
    await app.getByTestId('picker-input').fill(reference);
    await app.getByTestId('search-result').first().click();
  }
  await inspectScreen('list-editor');
  await app.pressButton(t('common.done'));
  await app.pressButton(t('lists.share'));
  await inspectScreen('list-share');
  await closeDialog();
  await goBack();

  await app.openTab(t('search.title'));
  await inspectScreen('search-empty');
  await app.getByTestId('search-input').fill('the morning');
  await app.getByTestId('search-result').first().waitFor();
  await inspectScreen('search');
  await app.openTab(t('more.title'));
  await inspectScreen('more');
  await app.pressButton(t('settings.title'));
  await inspectScreen('settings');

  const addresses = {
    indexes: '/indexes',
    'damaged-link': '/list#1.x',
    'unknown-hymn': '/hymn/none',
    'unknown-address': '/none',
  };
  for (const [name, path] of Object.entries(addresses)) {
    await page.goto(path);
    await app.getByTestId('header-bar').first().waitFor();
    await inspectScreen(name);
  }
}

/** Calls `inspectScreen` with the name of each screen and state that only an admin can reach. */
export async function tourAdminScreens({ app, remoteAdmin }, language, inspectScreen) {
  const { page } = app;
  const t = createTranslator(language);
  const goBack = () => app.pressButton(t('common.back'));
  await remoteAdmin.publishBoard(formatCalendarDate(new Date()), ['sb-5', 'sb-12'], [1, 3]);

  await page.goto('/sign-in');
  await app.getByTestId('sign-in-google').waitFor();
  await inspectScreen('sign-in');
  await app.signInAt('/admin');
  await inspectScreen('admin');

  await app.getByTestId('admin-row').first().click();
  await app.getByTestId('editor-title').fill('The Morning Breaks');
  await inspectScreen('editor');
  await remoteAdmin.editHymn('sb-1', { title: 'Morning on the Bay' });
  await app.getByTestId('publish-button').click();
  await app.getButton(t('conflict.saveEdited')).waitFor();
  await inspectScreen('conflict');
  await app.pressButton(t('conflict.keepPublished'));
  await app.pressButton(t('editor.newTitle'));
  await app.getByTestId('editor-number').fill('12a');
  await app.getByTestId('publish-button').click();
  await inspectScreen('editor-errors');
  await goBack();
  await inspectScreen('discard');
  await app.getByTestId('dialog-confirm').click();

  const tools = {
    async swap() {
      await page.getByRole('checkbox').nth(0).click();
      await page.getByRole('checkbox').nth(1).click();
    },
    async rearrange() {
      await app.getByTestId('rearrange-row').first().click();
      await app.getTextbox(t('rearrange.targetNumber')).fill('4');
      await inspectScreen('move-to-number');
      await page.keyboard.press('Enter');
    },
    async transfer() {
      await app.chooseOption(new RegExp(`^${t('transfer.target')}`), 'Lieder am Weg');
      await page.getByRole('radio').first().click();
    },
    async filters() {
      await app.openTab(t('filters.songbooks.plural'));
      await app.getByTestId('filter-entry').first().click();
      await inspectScreen('filter-entry');
      await app.pressButton(t('common.close'));
    },
    async board() {
      await app.pressButton(/^Sunday morning/);
      await inspectScreen('board-editor');
      await goBack();
    },
    async import() {
      await inspectScreen('import-start');
      const chooser = page.waitForEvent('filechooser');
      await app.pressButton(t('import.chooseFiles'));
      await (await chooser).setFiles({
        name: 'hymns.csv',
        mimeType: 'text/csv',
        buffer: Buffer.from(IMPORTED_CSV),
      });
      await app.chooseOption(new RegExp(`^${t('import.target')}`), 'Songs of the Bay');
      await page.waitForResponse('**/imports/preview');
    },
    async history() {
      await app.getByTestId('history-row').first().click();
      await inspectScreen('publication');
      await goBack();
    },
    export() {},
    retire() {},
  };
  for (const [name, prepareScreen] of Object.entries(tools)) {
    await app.pressButton(t(`${name}.title`));
    await prepareScreen();
    await inspectScreen(name);
    await goBack();
  }
}
