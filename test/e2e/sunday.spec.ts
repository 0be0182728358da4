import { formatCalendarDate } from '@/domain/calendar-date';
import { encodeSetlistPayload } from '@/domain/setlist-link';
import { WIDE_VIEWPORT } from '@/test/support/chromium';
import { expect, test } from './support/fixtures';

const SB_5 = 'My Anchor Is the Living Lord';
const SB_12 = 'Wide as the Water';
const EVENSONG = {
  name: '<i>Evensong</i>',
  entries: [
    { hymnId: 'sb-12', title: SB_12, verses: [1, 3] },
    { hymnId: 'sb-5', title: SB_5, verses: null },
  ],
};
const createListPath = (setlist) => `/list#${encodeSetlistPayload(setlist)}`;

test('a hymn is added to a new list from the Reader', async ({ app }) => {
  await app.visitHymn('sb-5');
  await app.getByTestId('reader-menu').click();
  await app.pressButton('Add to a list');
  await app.pressButton('New list');
  await app.getTextbox('Name').fill('Choir');
  await app.pressButton('Save');
  await app.pressButton('Back');
  await app.openTab('Favorites');
  await app.openTab('Lists');
  await app.pressButton('Choir, 1 hymn');
  await expect(app.getByTestId('list-entry')).toHaveText([`SB 5${SB_5}`]);
});

test.describe('with a saved list', () => {
  test.beforeEach(async ({ app, page }) => {
    await app.recordSharedText();
    await page.goto(createListPath(EVENSONG));
    await app.pressButton('Save to my lists');
    await expect(app.getByTestId('header-bar')).toContainText('<i>Evensong</i>');
  });

  async function syncAndReopenList(app) {
    const listUrl = app.page.url();
    await app.launchApp();
    await app.syncLibrary();
    await app.page.goto(listUrl);
  }

  test('the Reader pages through the list', async ({ app }) => {
    await app.getByTestId('list-entry').first().click();
    await app.pressButton('Next hymn');
    await app.expectHymn(SB_5);
    await expect(app.getText('<i>Evensong</i> · 2 of 2')).toBeVisible();
  });

  test('a verse that is unticked is marked in the Reader', async ({ app, page }) => {
    await app.pressButton('Edit hymns and verses');
    await app.pressButton(`Verses, ${SB_5}`);
    await page.getByRole('checkbox', { name: 'Verse 2' }).click();
    await app.pressButton('Close');
    await app.pressButton('Done');
    await app.getByTestId('list-entry').last().click();
    await expect(app.getByTestId('stanza-verse').filter({ hasText: 'Not sung' })).toHaveText([
      /^2/,
    ]);
  });

  test('an entry follows its hymn to a new number', async ({ app, remoteAdmin }) => {
    await remoteAdmin.editHymn('sb-5', { number: 50 });
    await syncAndReopenList(app);
    await expect(app.getByTestId('list-entry').last()).toHaveText(`SB 50${SB_5}`);
  });

  test('a deleted hymn stays in the list by its title', async ({ app, remoteAdmin }) => {
    await remoteAdmin.removeHymn('sb-12');
    await syncAndReopenList(app);
    await expect(app.getByTestId('list-entry').first()).toContainText(
      `${SB_12}No longer available`
    );
  });

  test('its link carries it in the fragment', async ({ app, server }) => {
    await app.pressButton('Share list');
    await app.pressButton('Share the link');
    expect(await app.readSharedText()).toBe(server.url + createListPath(EVENSONG));
  });

  test('it is shared as text with numbers and verses', async ({ app }) => {
    await app.pressButton('Share list');
    await app.pressButton('Share as text');
    expect(await app.readSharedText()).toBe(
      `<i>Evensong</i>\nSB 12 ${SB_12} (Verses 1, 3)\nSB 5 ${SB_5}`
    );
  });
});

test('the Reader pages through a shared list before it is saved', async ({ app, page }) => {
  await page.goto(createListPath(EVENSONG));
  await app.getByTestId('list-entry').first().click();
  await app.pressButton('Next hymn');
  await app.expectHymn(SB_5);
});

test('a list link opens offline', async ({ app, page, context }) => {
  await app.launchApp();
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await context.setOffline(true);
  await page.goto(createListPath(EVENSONG));
  await expect(app.getByTestId('list-entry')).toHaveCount(2);
});

const REFUSED_LINKS = {
  damaged: [createListPath(EVENSONG).slice(0, -20), /damaged or incomplete/],
  oversized: [`/list#${'a'.repeat(200_000)}`, /too long/],
  foreign: [
    createListPath({ name: 'Other', entries: [{ hymnId: 'x', title: 'X', verses: null }] }),
    /another congregation/,
  ],
};
for (const [kind, [path, message]] of Object.entries(REFUSED_LINKS)) {
  test(`a ${kind} list link gets a message and stores nothing`, async ({ app, page }) => {
    await page.goto(path);
    await expect(app.getText(message)).toBeVisible();
    expect(await page.evaluate(() => localStorage.getItem('descant.setlists'))).toBeNull();
  });
}

test.describe('west of the server', () => {
  test.use({ timezoneId: 'Pacific/Honolulu' });

  test('the board stands until its day ends for the reader', async ({ app, page, remoteAdmin }) => {
    const date = formatCalendarDate(new Date());
    await remoteAdmin.publishBoard(date, ['sb-5']);
    const lastMinute = Date.parse(`${date}T23:59:00-10:00`);
    await page.clock.setFixedTime(lastMinute);
    await app.launchApp();
    await expect(app.getByTestId('hymn-board')).toBeVisible();
    await page.clock.setFixedTime(lastMinute + 120_000);
    await app.setVisibility('visible');
    await expect(app.getByTestId('hymn-board')).toBeHidden();
  });
});

test.describe('Present', () => {
  test.use({ viewport: WIDE_VIEWPORT });

  for (const key of ['ArrowRight', 'PageDown', 'Space']) {
    test(`${key} shows the next stanza`, async ({ app, page }) => {
      await page.goto('/present/sb-1');
      await app.getByTestId('present-stanza').waitFor();
      await page.keyboard.press(key);
      await expect(app.getByTestId('present-position')).toHaveText('Chorus · 2 of 8');
    });
  }

  test('a tap shows the next stanza', async ({ app, page }) => {
    await page.goto('/present/sb-1');
    await app.getByTestId('present-stanza').click();
    await expect(app.getByTestId('present-stanza')).toContainText('Sing praise');
  });

  test.describe('from the second hymn of a board', () => {
    test.beforeEach(async ({ app, page, remoteAdmin }) => {
      await remoteAdmin.publishBoard(formatCalendarDate(new Date()), ['sb-1', 'sb-5']);
      await app.launchApp();
      await app.getByTestId('board-entry').last().click();
      await app.getByTestId('reader-menu').click();
      await app.pressButton('Present');
      await app.getByTestId('present-stanza').waitFor();
      await page.keyboard.press('PageUp');
    });

    test('a step back shows the last stanza of the first', async ({ app }) => {
      await expect(app.getByTestId('present-position')).toHaveText('Chorus · 8 of 8');
    });

    test('Escape opens the Reader at the presented hymn', async ({ app, page }) => {
      await expect(page).toHaveURL(/present\/sb-1/);
      await page.keyboard.press('Escape');
      await app.expectHymn('The Morning Breaks Across the Bay');
      await app.pressButton('Back');
      await expect(page).toHaveURL('/');
    });
  });

  test('a very long stanza fits the screen', async ({ app, page, remoteAdmin }) => {
    await remoteAdmin.editHymn('sb-1', {
      lyrics: `${'the tide comes in '.repeat(12)}\n`.repeat(16),
    });
    await page.goto('/present/sb-1');
    await expect(app.getByTestId('present-stanza')).toBeInViewport({ ratio: 1 });
  });
});
