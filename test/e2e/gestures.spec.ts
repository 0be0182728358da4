import { expect, test } from './support/fixtures';

test.use({ hasTouch: true, isMobile: true });

const createPath = (fromX, fromY, toX, toY) => [
  { x: fromX, y: fromY },
  { x: toX, y: toY },
];

test('swiping left shows the next hymn', async ({ app }) => {
  await app.visitHymn('sb-1');
  await app.dragFingers(createPath(320, 400, 80, 404));
  await app.expectHymn('Come In, the Door Is Open');
});

test('swiping up scrolls the hymn', async ({ app }) => {
  await app.visitHymn('sb-1');
  await app.dragFingers(createPath(200, 600, 210, 300));
  await expect(app.getByTestId('reader-scroll')).not.toHaveJSProperty('scrollTop', 0);
});

test('pinching out enlarges the text, up to 40', async ({ app }) => {
  await app.visitHymn('sb-1');
  await app.dragFingers(createPath(185, 400, 30, 400), createPath(205, 400, 370, 400));
  await expect(app.getText('The morning breaks across the bay')).toHaveCSS('font-size', '40px');
});

test.describe('with a favorite that is swiped away', () => {
  test.beforeEach(async ({ app, page }) => {
    await app.visitHymn('sb-1');
    await app.getByTestId('reader-pin').click();
    await page.goto('/favorites');
    const { y } = await app.getByTestId('hymn-row').boundingBox();
    await app.dragFingers(createPath(300, y + 20, 40, y + 20));
  });

  test('it is unpinned', async ({ app }) => {
    await expect(app.getText('Pin hymns from the reader.')).toBeVisible();
  });

  test('Undo pins it again', async ({ app }) => {
    await app.pressButton('Undo');
    await expect(app.getByTestId('hymn-row')).toBeInViewport();
  });
});
