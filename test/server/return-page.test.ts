import { createHash } from 'node:crypto';
import { runInNewContext } from 'node:vm';
import { jest } from '@jest/globals';
import { createAuthRoutes } from '@/server/routes/auth';

const ORIGIN = 'https://hymns.example.org';

async function requestPage(query = '', headers = {}) {
  const routes = createAuthRoutes({ trustedProxyCount: 0 });
  const response = await routes.request(`/auth/return${query}`, { headers });
  const html = await response.text();
  return { html, headers: response.headers, script: /<script[^>]*>(.*)<\/script>/s.exec(html)[1] };
}

/** Runs the page's script. `pendingState` is the state of a sign-in that our own origin began. */
async function openPage(hash, pendingState) {
  const href = `${ORIGIN}/auth/return${hash}`;
  const button = new EventTarget();
  const opener = { postMessage: jest.fn() };
  const location = { href, hash, origin: ORIGIN, pathname: '/auth/return', assign: jest.fn() };
  runInNewContext((await requestPage()).script, {
    URLSearchParams,
    location,
    window: { opener },
    history: { replaceState() {} },
    document: { getElementById: (id) => (id === 'continue' ? button : {}) },
    localStorage: { getItem: () => pendingState, setItem() {} },
  });
  return { href, opener, location, tapContinue: () => button.dispatchEvent(new Event('click')) };
}

test('on the web, the response is posted to our own origin only', async () => {
  const { href, opener } = await openPage('#state=abc&id_token=token', 'abc');
  expect(opener.postMessage.mock.calls).toEqual([[{ url: href, expoSender: 'abc' }, ORIGIN]]);
});

test.each([null, 'other'])(
  'a foreign opener gets nothing while our pending state is %s',
  async (pendingState) => {
    const { opener } = await openPage('#state=abc&id_token=token', pendingState);
    expect(opener.postMessage).not.toHaveBeenCalled();
  }
);

test("on a phone, the response goes to the app's fixed address only after a tap", async () => {
  const hash = '#state=native.abc&id_token=token&redirect_uri=https://other.example.org';
  const { location, tapContinue } = await openPage(hash, null);
  expect(location.assign).not.toHaveBeenCalled();
  tapContinue();
  expect(location.assign.mock.calls).toEqual([[`descant://auth/return${hash}`]]);
});

test('the query string has no effect on the page', async () => {
  expect((await requestPage('?state=<b>x</b>')).html).toBe((await requestPage()).html);
});

test('the content security policy allows the script by its hash', async () => {
  const { headers, script } = await requestPage();
  const hash = createHash('sha256').update(script).digest('base64');
  expect(headers.get('Content-Security-Policy')).toContain(`script-src 'sha256-${hash}';`);
});

test.each([
  ['pt-BR,en;q=0.5', 'pt'],
  ['sw, fr;q=0.8, de;q=0.9', 'de'],
  ['ko', 'en'],
])('Accept-Language "%s" gives the page in %s', async (header, language) => {
  const { html } = await requestPage('', { 'Accept-Language': header });
  expect(html).toContain(`<html lang="${language}">`);
});
