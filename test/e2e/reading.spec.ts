import { expect, test } from './support/fixtures';

const SB_1 = 'The Morning Breaks Across the Bay';
const SB_2 = 'Come In, the Door Is Open';
const FIRST_LINE = 'The morning breaks across the bay';

test('acceptance 1: the first launch fills the list and shows the sync time', async ({
  app,
  page,
}) => {
  await page.clock.setFixedTime(new Date(2027, 0, 10, 9, 41));
  await app.launchApp();
  await expect(app.getByTestId('hymn-row').first()).toHaveText(`1${SB_1}EN`);
  await expect(app.getByTestId('sync-button')).toContainText('Synced 9:41');
});

test('acceptance 3: the font size survives a restart', async ({ app, page }) => {
  await app.visitHymn('sb-1');
  await app.getByTestId('reader-text').click();
  await app.getByTestId('font-slider').fill('30');
  await page.reload();
  await expect(app.getText(FIRST_LINE)).toHaveCSS('font-size', '30px');
});

test('acceptance 4: immersive mode hides the bars until a tap', async ({ app }) => {
  await app.visitHymn('sb-1');
  await app.pressButton('Immersive mode');
  await expect(app.getByTestId('header-bar')).toBeHidden();
  await app.getText(FIRST_LINE).click();
  await expect(app.getByTestId('header-bar')).toBeVisible();
});

test('acceptance 5: a pinned hymn is a favorite until it is unpinned', async ({ app }) => {
  await app.visitHymn('sb-1');
  await app.getByTestId('reader-pin').click();
  await app.pressButton('Back');
  await app.openTab('Favorites');
  await expect(app.getByTestId('hymn-row')).toHaveText([`SB 1${SB_1}`]);
  await app.pressButton(`Unpin ${SB_1}`);
  await expect(app.getText('Pin hymns from the reader.')).toBeVisible();
});

test('acceptance 7: the Reader leads to the same number in other songbooks', async ({ app }) => {
  await app.visitHymn('sb-5');
  const section = app.getByTestId('reader-sameNumber');
  await expect(section).toContainText('Same number in other songbooks');
  await section.getByRole('button', { name: 'CC 5' }).click();
  await app.expectHymn('Contigo voy, Señor');
});

test('Back returns to the list after paging', async ({ app, page }) => {
  await app.launchApp();
  await app.getByTestId('hymn-row').first().click();
  await app.pressButton('Next hymn');
  await app.expectHymn(SB_2);
  await expect(page).toHaveURL('/hymn/sb-2');
  await page.goBack();
  await expect(app.getByTestId('hymn-row').first()).toBeVisible();
});

test('the list keeps its scroll position behind the Reader', async ({ app, page }) => {
  await app.launchApp();
  await page.mouse.move(200, 500);
  await page.mouse.wheel(0, 1400);
  const row = app.getButton('CC 5, Contigo voy, Señor');
  await row.click();
  await app.getByTestId('reader-lyrics').waitFor();
  await page.goBack();
  await expect(row).toBeInViewport();
});

test('a second press of the Hymns tab scrolls to the top', async ({ app, page }) => {
  await app.launchApp();
  await page.mouse.move(200, 500);
  await page.mouse.wheel(0, 1400);
  await expect(app.getByTestId('search-open')).not.toBeInViewport();
  await app.openTab('Hymns');
  await expect(app.getByTestId('search-open')).toBeInViewport();
});

test('A+ raises the font size by one', async ({ app }) => {
  await app.visitHymn('sb-1');
  await app.getByTestId('reader-text').click();
  await app.pressButton(/^A\+/);
  await expect(app.getText(FIRST_LINE)).toHaveCSS('font-size', '19px');
});

test('Share passes the title, the reference and the lyrics to the share sheet', async ({ app }) => {
  await app.recordSharedText();
  await app.visitHymn('sb-1');
  await app.getByTestId('reader-menu').click();
  await app.pressButton('Share');
  expect(await app.readSharedText()).toContain(`${SB_1} (Songs of the Bay #1)\n\n1. ${FIRST_LINE}`);
});

test('a filter sheet offers only the entries of the chosen songbook', async ({ app, page }) => {
  await app.launchApp();
  await app.chooseOption('Songbook', 'Lieder am Weg');
  await app.pressButton('Language');
  await expect(page.getByRole('radio')).toHaveCount(2);
});

test('a category filter narrows the list', async ({ app }) => {
  await app.launchApp();
  await app.chooseOption('Category', 'Morning');
  await expect(app.getByTestId('hymn-row')).toHaveCount(3);
});

test('Sync without a network says so and keeps the hymns', async ({ app, context }) => {
  await app.launchApp();
  await context.setOffline(true);
  await app.getByTestId('sync-button').click();
  await app.expectToast('Offline — showing saved hymns.');
  await expect(app.getByTestId('hymn-row').first()).toBeVisible();
});

test('markup in lyrics shows as typed', async ({ app, remoteAdmin }) => {
  await remoteAdmin.editHymn('sb-1', { lyrics: '<b>x</b> {{count}} &amp;' });
  await app.visitHymn('sb-1');
  await expect(app.getByTestId('reader-lyrics')).toHaveText('<b>x</b> {{count}} &amp;');
});

test('a Persian hymn runs right to left and the controls do not', async ({ app, remoteAdmin }) => {
  await remoteAdmin.editHymn('sb-2', { lyrics: 'سرود صبح\nبر لب دریا' });
  await app.visitHymn('sb-2');
  await expect(app.getText('سرود صبح')).toHaveCSS('direction', 'rtl');
  const previous = await app.getButton('Previous hymn').boundingBox();
  const next = await app.getButton('Next hymn').boundingBox();
  expect(previous.x).toBeLessThan(next.x);
});

test('a quiet sync does not change the text of the open hymn', async ({
  app,
  page,
  remoteAdmin,
}) => {
  await app.visitHymn('sb-1');
  await remoteAdmin.editHymn('sb-1', { title: 'A Revised Title' });
  await remoteAdmin.editHymn('cc-1', { title: 'Un título revisado' });
  await page.clock.setFixedTime(Date.now() + 16 * 60_000);
  await app.setVisibility('visible');
  await expect(app.getByTestId('reader-sameNumber')).toContainText('Un título revisado');
  await app.expectHymn(SB_1);
});

test('a hymn that is opened again after a sync shows the new text', async ({
  app,
  remoteAdmin,
}) => {
  await app.visitHymn('sb-1');
  await app.pressButton('Back');
  await remoteAdmin.editHymn('sb-1', { title: 'A Revised Title' });
  await app.syncLibrary();
  await app.getByTestId('hymn-row').first().click();
  await app.expectHymn('A Revised Title');
});

test('a hymn reopens at the same offset after the app is ended in the background', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 390, height: 500 });
  await app.visitHymn('sb-1');
  await app.getByTestId('reader-scroll').evaluate(async (element) => {
    element.scrollTop = 250;
    await new Promise((resolve) => element.addEventListener('scrollend', resolve));
  });
  await app.setVisibility('hidden');
  await page.reload();
  await expect(app.getByTestId('reader-scroll')).toHaveJSProperty('scrollTop', 250);
});

test('the chorus repeats after each verse on request', async ({ app, page }) => {
  await app.visitHymn('sb-1');
  await app.getByTestId('reader-text').click();
  await page.getByRole('switch').click();
  await expect(app.getByTestId('stanza-chorus')).toHaveCount(4);
});

test('the interface language can be chosen in Settings', async ({ app, page }) => {
  await page.goto('/settings');
  await page.getByRole('radio', { name: 'Deutsch' }).click();
  await expect(app.getByTestId('header-bar')).toContainText('Einstellungen');
  await expect(page.locator('html')).toHaveAttribute('lang', 'de');
});

test('an index starts at the chosen letter', async ({ app, page }) => {
  await app.launchApp();
  await page.goto('/indexes');
  await app.pressButton(/^A–Z/);
  await app.pressButton('M');
  await expect(app.getByTestId('index-row').first()).toHaveAccessibleName(/, M/);
});

for (const [path, message] of [
  ['/hymn/none', 'Hymn not found'],
  ['/none', 'Page not found'],
]) {
  test(`${path} explains itself and leads to the list`, async ({ app, page }) => {
    await page.goto(path);
    await expect(app.getText(message)).toBeVisible();
    await app.pressButton('Go to the hymns');
    await expect(app.getByTestId('hymn-row').first()).toBeVisible();
  });
}
