import { createHash } from 'node:crypto';
import { html, raw } from 'hono/html';
import { NATIVE_STATE_PREFIX, SIGN_IN_APP_RETURN_URL } from '@/domain/auth-api';
import { renderPage } from '@/server/http/page';
import { RETURN_PAGE_TEXTS, type ReturnPageLanguage } from './return-page-texts';

// Google's response is in the fragment, which never reaches the server. On a phone it goes to the
// app's fixed address after a tap. On the web, the script does what expo-web-browser's
// maybeCompleteAuthSession does, except that it posts to our own origin only. The stored URL is
// that library's channel for a popup that has lost its opener.
const SCRIPT = `
  const { href, hash, origin, pathname } = location;
  const state = new URLSearchParams(hash.slice(1)).get('state');
  history.replaceState(null, '', pathname);

  if (state?.startsWith(${JSON.stringify(NATIVE_STATE_PREFIX)})) {
    document.getElementById('close-hint').hidden = true;
    document.getElementById('confirmation').hidden = false;
    document.getElementById('continue').addEventListener('click', () => {
      location.assign(${JSON.stringify(SIGN_IN_APP_RETURN_URL)} + hash);
    });
  } else if (state && state === localStorage.getItem('ExpoWebBrowserRedirectHandle')) {
    localStorage.setItem('ExpoWebBrowser_OriginUrl_' + state, href);
    window.opener?.postMessage({ url: href, expoSender: state }, origin);
  }
`;

export const RETURN_PAGE_POLICY = [
  "default-src 'none'",
  `script-src 'sha256-${createHash('sha256').update(SCRIPT).digest('base64')}'`,
  "style-src 'unsafe-inline'",
  'img-src data:',
  "frame-ancestors 'none'",
].join('; ');

export function renderReturnPage(language: ReturnPageLanguage) {
  const texts = RETURN_PAGE_TEXTS[language];
  return renderPage(
    language,
    texts.title,
    html`<p id="close-hint">${texts.closeHint}</p>
      <div id="confirmation" hidden>
        <p>${texts.warning}</p>
        <button id="continue" type="button" data-testid="return-continue">${texts.action}</button>
      </div>
      <script type="module">${raw(SCRIPT)}</script>`
  );
}
