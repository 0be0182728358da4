import { WIDE_VIEWPORT } from '@/test/support/chromium';
import { expect, test } from './support/fixtures';

test.use({ viewport: WIDE_VIEWPORT });
test.beforeEach(({ app }) => app.signInAt('/admin'));

async function selectHymnsToSwap(app, numbers) {
  await app.pressButton('Swap');
  for (const number of numbers)
    await app.page.getByRole('checkbox', { name: `SB ${number},` }).click();
}

async function swapHymns(app, numbers) {
  await selectHymnsToSwap(app, numbers);
  await app.pressButton('Confirm');
  await app.expectToast('Numbers swapped.');
}

test('acceptance 8: ticking a third hymn clears the first two', async ({ app, page }) => {
  await selectHymnsToSwap(app, [1, 2, 3]);
  await expect(page.getByRole('checkbox', { checked: true })).toHaveAccessibleName(/^SB 3,/);
});

test('acceptance 9: a swap exchanges numbers and Undo restores them', async ({
  app,
  remoteAdmin,
}) => {
  await expect(app.getButton('Undo')).toBeDisabled();
  await swapHymns(app, [1, 2]);
  expect(await remoteAdmin.getNumbers(['sb-1', 'sb-2'])).toEqual([2, 1]);
  await expect(app.getText('44 hymns')).toBeVisible();
  await app.pressButton('Undo');
  await expect.poll(() => remoteAdmin.getNumbers(['sb-1', 'sb-2'])).toEqual([1, 2]);
  await expect(app.getButton('Undo')).toBeDisabled();
});

test('acceptance 10: a transfer takes the lowest free number', async ({
  app,
  page,
  remoteAdmin,
}) => {
  await app.pressButton('Transfer');
  await page.getByRole('radio', { name: 'SB 1,' }).click();
  await app.chooseOption(/^Move to/, 'Lieder am Weg');
  await expect(app.getByTestId('publish-summary')).toContainText('SB 1 → LW 3');
  await app.pressButton('Confirm');
  await expect.poll(() => remoteAdmin.getNumbers(['sb-1'])).toEqual([3]);
});

test('Undo is refused once another admin has moved one of the hymns', async ({
  app,
  remoteAdmin,
}) => {
  await swapHymns(app, [1, 2]);
  await remoteAdmin.swapHymns('sb-1', 'sb-9');
  await app.pressButton('Undo');
  await app.expectToast('Hymns changed since; undo unavailable.');
});

test('editing a swapped hymn clears Undo', async ({ app }) => {
  await swapHymns(app, [1, 2]);
  await app.getByTestId('admin-row').first().click();
  await app.getByTestId('editor-title').fill('Another Title');
  await app.pressButton('Save');
  await expect(app.getButton('Undo')).toBeDisabled();
});

test('a reader’s favorite follows its hymn through a swap', async ({ app, page, remoteAdmin }) => {
  await remoteAdmin.editHymn('sb-20', { number: 40 });
  await app.visitHymn('sb-12');
  await app.getByTestId('reader-pin').click();
  await remoteAdmin.swapHymns('sb-12', 'sb-20');
  await page.goto('/more');
  await app.syncLibrary();
  await app.openTab('Favorites');
  await expect(app.getByTestId('hymn-row')).toHaveText('SB 40Wide as the Water');
});

test.describe('Rearrange', () => {
  test.beforeEach(({ app }) => app.pressButton('Rearrange'));

  async function dragFirstHymn(app, getTargetY) {
    const handle = app.getByTestId('rearrange-handle').first();
    await handle.hover();
    const { x, y, height } = await handle.boundingBox();
    await app.page.mouse.down();
    await app.page.waitForTimeout(300);
    await app.page.mouse.move(x + 20, getTargetY(y + height / 2, height), { steps: 25 });
  }

  test('dragging shifts the hymns between', async ({ app, page, remoteAdmin }) => {
    await dragFirstHymn(app, (startY, rowHeight) => startY + 2 * rowHeight);
    await page.mouse.up();
    await expect(app.getByTestId('publish-summary')).toContainText('1 → 3');
    await app.pressButton('Confirm');
    await expect.poll(() => remoteAdmin.getNumbers(['sb-1', 'sb-2', 'sb-3'])).toEqual([3, 1, 2]);
  });

  test('dragging past the edge scrolls the list', async ({ app, page }) => {
    await dragFirstHymn(app, () => WIDE_VIEWPORT.height - 20);
    await expect(app.getButton(/^SB 20,/)).toBeInViewport({ ratio: 1 });
    await page.mouse.up();
    await expect(app.getByTestId('publish-summary')).toContainText('1 → 20');
  });

  test('a typed move is previewed and not published before Confirm', async ({
    app,
    page,
    remoteAdmin,
  }) => {
    await app.pressButton('Move to number');
    await app.getTextbox('Current number').fill('18');
    await app.getTextbox('New number').fill('2');
    await page.keyboard.press('Enter');
    await expect(app.getByTestId('publish-summary')).toContainText('16 other hymns move by one.');
    expect(await remoteAdmin.getNumbers(['sb-18'])).toEqual([18]);
  });
});
