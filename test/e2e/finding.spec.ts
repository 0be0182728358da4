import { formatCalendarDate } from '@/domain/calendar-date';
import { WIDE_VIEWPORT } from '@/test/support/chromium';
import { expect, test } from './support/fixtures';

const SB_1 = 'The Morning Breaks Across the Bay';
const SB_12 = 'Wide as the Water';

test.describe('search', () => {
  test.beforeEach(async ({ app }) => {
    await app.launchApp();
    await app.getByTestId('search-open').click();
    await expect(app.getByTestId('search-input')).toBeFocused();
  });

  test('acceptance 6: a phrase from the lyrics finds its hymn, highlighted', async ({
    app,
    page,
  }) => {
    await page.keyboard.type('heron in the shallows');
    const result = app.getByTestId('search-result').first();
    await expect(result).toContainText('SB 3');
    await expect(result.getByTestId('search-highlight')).toHaveText(/^heron in the shallows$/i);
  });

  test('a phrase with a typo is marked as a close match', async ({ app, page }) => {
    await page.keyboard.type('herron in the shalows');
    await expect(app.getByTestId('search-result').first()).toContainText('SB 3');
    await expect(app.getText('Close matches')).toBeVisible();
  });

  test('"Clear filters" brings back the results that a filter hid', async ({ app, page }) => {
    await page.keyboard.type('heron in the shallows');
    await app.chooseOption('Songbook', 'Lieder am Weg');
    await expect(app.getText('No hymns match')).toBeVisible();
    await app.pressButton('Clear filters');
    await expect(app.getByTestId('search-result').first()).toContainText('SB 3');
  });

  test('a reference opens its hymn, and Back does not open it again', async ({ app, page }) => {
    await page.keyboard.type('sb12');
    await app.expectHymn(SB_12);
    await app.pressButton('Back');
    await page.waitForTimeout(600);
    await expect(page).toHaveURL('/search');
  });

  for (const key of ['Enter', 'Space']) {
    test(`a reference that could continue waits for ${key}`, async ({ app, page }) => {
      await page.keyboard.type('SB 1');
      await expect(app.getByTestId('search-result').nth(1)).toContainText('SB 10');
      await page.keyboard.press(key);
      await app.expectHymn(SB_1);
    });
  }
});

test.describe('taps from launch', () => {
  test('the first hymn on the board takes 1', async ({ app, remoteAdmin }) => {
    await remoteAdmin.publishBoard(formatCalendarDate(new Date()), ['sb-12', 'sb-1']);
    await app.launchApp();
    await app.getByTestId('board-entry').first().click();
    await app.expectHymn(SB_12);
  });

  test('a favorite takes 2', async ({ app }) => {
    await app.visitHymn('sb-12');
    await app.getByTestId('reader-pin').click();
    await app.launchApp();
    await app.openTab('Favorites');
    await app.getByTestId('hymn-row').click();
    await app.expectHymn(SB_12);
  });

  test('a three-digit number takes 5', async ({ app, remoteAdmin }) => {
    await remoteAdmin.editHymn('sb-12', { number: 347 });
    await app.launchApp();
    await app.getByTestId('header-jump').click();
    for (const name of ['3', '4', '7', 'Open']) await app.pressButton(name);
    await app.expectHymn(SB_12);
  });
});

test.describe('the number pad', () => {
  test.beforeEach(async ({ app }) => {
    await app.visitHymn('lw-1');
    await app.launchApp();
    await app.getByTestId('header-jump').click();
  });

  test('starts in the last songbook and shows the title while typing', async ({ app }) => {
    await app.pressButton('5');
    await expect(app.getByTestId('jump-preview')).toHaveText('Du gehst mit mir den weiten Weg');
  });

  test('follows the songbook filter', async ({ app }) => {
    await app.pressButton('Close');
    await app.chooseOption('Songbook', 'Cantos del Camino');
    await app.getByTestId('header-jump').click();
    await expect(app.getByTestId('jump-songbook')).toHaveAccessibleName('Cantos del Camino');
  });

  test('refuses a number that the songbook lacks', async ({ app }) => {
    await app.pressButton('3');
    await expect(app.getByTestId('jump-preview')).toHaveText('No hymn 3 in this book');
    await expect(app.getByTestId('jump-open')).toBeDisabled();
  });

  test('lists recent hymns until they are cleared', async ({ app }) => {
    await expect(app.getByTestId('jump-recent')).toContainText('LW 1');
    await app.pressButton('Clear recent hymns');
    await expect(app.getByTestId('jump-recent')).toBeHidden();
  });
});

test.describe('in a wide window', () => {
  test.use({ viewport: WIDE_VIEWPORT });
  test.beforeEach(async ({ app }) => {
    await app.launchApp();
    await app.getByTestId('hymn-row').first().click();
    await app.expectHymn(SB_1);
  });

  test('the list stays beside the Reader, and its rows replace the open hymn', async ({
    app,
    page,
  }) => {
    await app.getByTestId('hymn-row').nth(4).click();
    await app.expectHymn('My Anchor Is the Living Lord');
    await app.pressButton('Back');
    await expect(page).toHaveURL('/');
  });

  test('digits and Enter go to a number', async ({ app, page }) => {
    await page.keyboard.type('12\n');
    await app.expectHymn(SB_12);
  });

  test('the slash key starts a search', async ({ app, page }) => {
    await page.keyboard.press('/');
    await expect(app.getByTestId('search-input')).toBeFocused();
  });

  test('the right arrow turns the page', async ({ app, page }) => {
    await page.keyboard.press('ArrowRight');
    await app.expectHymn('Come In, the Door Is Open');
  });

  test('the keyboard scrolls a hymn that it paged to', async ({ app, page }) => {
    await page.keyboard.press('ArrowRight');
    await app.expectHymn('Come In, the Door Is Open');
    await app.getByTestId('reader-related').waitFor();
    await page.keyboard.press('PageDown');
    await expect(app.getByTestId('reader-scroll')).not.toHaveJSProperty('scrollTop', 0);
  });

  test('the open hymn survives a change to a narrow window', async ({ app, page }) => {
    await page.setViewportSize({ width: 600, height: 800 });
    await expect(app.getByTestId('hymn-row')).toHaveCount(0);
    await app.expectHymn(SB_1);
  });
});
