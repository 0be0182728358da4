import { startFaultProxy } from '@/test/support/fault-proxy';
import { AppDriver } from './support/app-driver';
import { expect, test } from './support/fixtures';

const FIRST_TITLE = 'The Morning Breaks Across the Bay';

function waitForServiceWorker(page) {
  return expect
    .poll(() => page.evaluate(() => navigator.serviceWorker.controller?.state))
    .toBe('activated');
}

test('after one visit, any address opens offline with its fonts', async ({
  app,
  page,
  context,
}) => {
  await app.launchApp();
  await waitForServiceWorker(page);
  await (await context.newCDPSession(page)).send('Network.clearBrowserCache');
  await context.setOffline(true);

  await app.visitHymn('sb-1');
  await app.expectHymn(FIRST_TITLE);
  const fontStatuses = await page.evaluate(() => [...document.fonts].map((font) => font.status));
  expect(new Set(fontStatuses)).toEqual(new Set(['loaded']));
  await page.goto('/search');
  await app.getByTestId('search-input').fill('gilds the waking shore');
  await expect(app.getByTestId('search-result').first()).toContainText(FIRST_TITLE);
});

test('the first visit stays within 1.5 MB and skips the admin screens', async ({
  page,
  server,
}) => {
  const proxy = await startFaultProxy(server.url);
  await page.goto(proxy.url);
  await page.getByTestId('hymn-row').first().waitFor();
  await waitForServiceWorker(page);
  proxy.stop();

  const replies = proxy.takeReplies().filter(({ path }) => path !== '/hymns');
  expect(replies.map(({ path }) => path).join()).not.toMatch(/admin/i);
  expect(replies.reduce((total, { body }) => total + body.length, 0)).toBeLessThan(1_500_000);
});

test('the app can be installed', async ({ app, page, context }) => {
  await app.launchApp();
  const session = await context.newCDPSession(page);
  const { installabilityErrors } = await session.send('Page.getInstallabilityErrors');
  // Playwright's contexts are private windows, where nothing can be installed.
  expect(installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')).toEqual([]);
  expect(await session.send('Page.getAppManifest')).toMatchObject({
    errors: [],
    manifest: { name: 'Descant' },
  });
});

test('a new release waits until the open hymn is closed', async ({ page, server }) => {
  const proxy = await startFaultProxy(server.url);
  await page.goto(`${proxy.url}/hymn/sb-1`);
  await waitForServiceWorker(page);
  for (const [path, oldText, newText] of [
    ['/index.html', '<body>', '<body data-release="next">'],
    ['/service-worker.js', '"index.html",revision:"', '"index.html",revision:"next'],
  ]) {
    const original = await fetch(server.url + path);
    const body = (await original.text()).replace(oldText, newText);
    const headers = { 'Content-Type': original.headers.get('Content-Type') };
    proxy.handlers.set(path, (response) => response.writeHead(200, headers).end(body));
  }
  await page.evaluate(async () => void (await (await navigator.serviceWorker.ready).update()));
  await expect
    .poll(() => page.evaluate(async () => (await navigator.serviceWorker.ready).waiting?.state))
    .toBe('installed');
  await page.reload();
  expect(await page.locator('body').getAttribute('data-release')).toBeNull();

  await expect(async () => {
    await page.goto('about:blank');
    await page.goto(proxy.url);
    expect(await page.locator('body').getAttribute('data-release')).toBe('next');
  }).toPass();
  proxy.stop();
});

test('a second tab shows a sync of the first', async ({ app, context, remoteAdmin }) => {
  await app.launchApp();
  const secondTab = new AppDriver(await context.newPage());
  await secondTab.launchApp();
  await remoteAdmin.editHymn('sb-1', { title: 'Dawn Across the Bay' });
  await app.syncLibrary();
  await expect(secondTab.getText('Dawn Across the Bay')).toBeVisible();
});

test('a second tab reads offline after the first closes', async ({ app, page, context }) => {
  await app.launchApp();
  const secondTab = new AppDriver(await context.newPage());
  await secondTab.launchApp();
  await app.visitHymn('sb-2');
  await context.setOffline(true);
  await page.close();
  await secondTab.getText(FIRST_TITLE).click();
  await secondTab.expectHymn(FIRST_TITLE);
});

test('without storage, as on plain HTTP, the app reads online and says so', async ({
  playwright,
  launchOptions,
  server,
}) => {
  const args = [...launchOptions.args, '--host-resolver-rules=MAP hymns.test 127.0.0.1'];
  const browser = await playwright.chromium.launch({ ...launchOptions, args });
  const app = new AppDriver(await browser.newPage());
  await app.page.goto(server.url.replace('localhost', 'hymns.test'));
  await expect(app.getText(/This browser is not saving hymns/)).toBeVisible();
  await app.getText(FIRST_TITLE).click();
  await app.expectHymn(FIRST_TITLE);
  await browser.close();
});
