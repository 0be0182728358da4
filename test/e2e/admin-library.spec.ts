import { readFile } from 'node:fs/promises';
import { formatCalendarDate } from '@/domain/calendar-date';
import { WIDE_VIEWPORT } from '@/test/support/chromium';
import { expect, test } from './support/fixtures';

test.use({ viewport: WIDE_VIEWPORT });

async function confirmAction(app, buttonName) {
  await app.pressButton(buttonName);
  await app.getByTestId('dialog-confirm').click();
}

async function openLatestWrite(app) {
  await app.signInAt('/admin/history');
  await app.getByTestId('history-row').first().click();
}

async function uploadFile(app, name, text) {
  await app.signInAt('/admin/import');
  const chooser = app.page.waitForEvent('filechooser');
  await app.pressButton('Choose files');
  await (await chooser).setFiles({ name, mimeType: 'text/plain', buffer: Buffer.from(text) });
}

async function importNewSongbook(app) {
  await uploadFile(
    app,
    'book.txt',
    '1. Ebb Tide\n\nThe tide goes out\n\n2. Flood Tide\n\nThe tide comes in'
  );
  await app.chooseOption(/^Import into/, 'A new songbook');
  await app.getTextbox('Name').fill('Tide Songs');
  await app.getTextbox('Abbreviation').fill('TS');
  await app.pressButton('Confirm');
  await expect(app.getText('2 hymns published')).toBeVisible();
}

test('a document is imported into a new songbook as one version', async ({ app, remoteAdmin }) => {
  await importNewSongbook(app);
  expect((await remoteAdmin.fetchMeta()).version).toBe(2);
  expect((await remoteAdmin.fetchFilters()).songbooks.at(-1)).toMatchObject({
    name: 'Tide Songs',
    abbr: 'TS',
  });
});

test('a whole import is taken back from History', async ({ app, remoteAdmin }) => {
  await importNewSongbook(app);
  await openLatestWrite(app);
  await confirmAction(app, 'Take back');
  await expect.poll(remoteAdmin.fetchCatalog).toHaveLength(44);
});

test('"12a" blocks an import until it is added at the end', async ({ app, remoteAdmin }) => {
  await uploadFile(app, 'extra.csv', 'Number;Title;Lyrics\n12a;Slack Water;The sea lies still');
  await app.chooseOption(/^Import into/, 'Songs of the Bay');
  await expect(app.getText(/^“12a” is not a whole number/)).toBeVisible();
  await expect(app.getButton('Confirm')).toBeDisabled();
  await app.page.getByRole('radio', { name: 'Add at the end' }).click();
  await app.pressButton('Confirm');
  await expect
    .poll(remoteAdmin.fetchCatalog)
    .toContainEqual(expect.objectContaining({ title: 'Slack Water', number: 21 }));
});

test('a column with an unusual name is matched by hand', async ({ app }) => {
  await uploadFile(app, 'extra.csv', 'Number,Title,Xq\n30,Slack Water,The sea lies still');
  await app.chooseOption(/^Import into/, 'Songs of the Bay');
  await app.pressButton('Match columns');
  await app.chooseOption(/^Xq/, 'Lyrics');
  await app.pressButton('Close');
  await app.pressButton(/^Slack Water/);
  await expect(app.getByTestId('reader-lyrics')).toHaveText('The sea lies still');
});

test('a new songbook cannot take a stored abbreviation', async ({ app }) => {
  await uploadFile(app, 'book.txt', '30. Ebb Tide\n\nThe tide goes out');
  await app.chooseOption(/^Import into/, 'A new songbook');
  await app.getTextbox('Abbreviation').fill('sb');
  await expect(app.getByTestId('publish-summary')).toHaveText('New: 1');
  await expect(app.getButton('Confirm')).toBeDisabled();
});

test('a PDF is refused with advice', async ({ app }) => {
  await uploadFile(app, 'book.pdf', '%PDF-1.7\n');
  await expect(app.getText(/^This is a PDF file/)).toBeVisible();
});

test('a songbook is exported with its ids', async ({ app, page }) => {
  await app.signInAt('/admin/export');
  await app.chooseOption(/^Songbook/, 'Songs of the Bay');
  const download = page.waitForEvent('download');
  await app.pressButton('Download');
  const { hymns } = JSON.parse(await readFile(await (await download).path(), 'utf8'));
  expect(hymns[11]).toMatchObject({ id: 'sb-12', number: 12 });
});

test('History marks the changed line and restores the earlier text', async ({
  app,
  remoteAdmin,
}) => {
  const { lyrics } = await remoteAdmin.fetchHymn('sb-1');
  await remoteAdmin.editHymn('sb-1', { lyrics: lyrics.replace('waking', 'sleeping') });
  await openLatestWrite(app);
  await expect(app.getByTestId('diff-added')).toHaveText('+And gilds the sleeping shore;');
  await app.pressButton('Restore the earlier text');
  await expect.poll(() => remoteAdmin.fetchHymn('sb-1')).toMatchObject({ lyrics });
});

test('History brings back a deleted hymn under its old id', async ({ app, remoteAdmin }) => {
  await remoteAdmin.removeHymn('sb-12');
  await openLatestWrite(app);
  await app.pressButton('Bring this hymn back');
  await expect.poll(() => remoteAdmin.getNumbers(['sb-12'])).toEqual([12]);
});

test('a retired songbook is taken back whole', async ({ app, remoteAdmin }) => {
  await app.signInAt('/admin/retire');
  await confirmAction(app, 'Retire a songbook');
  await expect.poll(remoteAdmin.fetchCatalog).toHaveLength(24);
  await openLatestWrite(app);
  await confirmAction(app, 'Take back');
  await expect.poll(remoteAdmin.fetchCatalog).toHaveLength(44);
});

test('a published board stands at the top of the hymn list', async ({ app }) => {
  await app.signInAt('/admin/boards/new');
  await app.pressButton('Add a hymn');
  await app.getByTestId('picker-input').fill('SB 12');
  await app.getByTestId('picker-input').press('Enter');
  await app.pressButton('Save');
  await expect(app.getByTestId('board-entry')).toHaveText('SB 12Wide as the Water');
});

test('a board is taken down', async ({ app, remoteAdmin }) => {
  await remoteAdmin.publishBoard(formatCalendarDate(new Date()), ['sb-5']);
  await app.signInAt('/admin/boards/board-1');
  await confirmAction(app, 'Take down');
  await app.getByTestId('hymn-row').first().waitFor();
  await expect(app.getByTestId('hymn-board')).toBeHidden();
});
