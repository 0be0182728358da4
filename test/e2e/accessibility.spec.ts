import AxeBuilder from '@axe-core/playwright';
import { PHONE_VIEWPORT, WIDE_VIEWPORT } from '@/test/support/chromium';
import { expect, test } from './support/fixtures';
import { tourAdminScreens, tourReaderScreens } from './support/screen-tour';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
/** Longer than a sheet's animation. */
const SETTLE_MS = 600;

const VARIANTS = {
  'phone-light': { viewport: PHONE_VIEWPORT, theme: 'light' },
  'phone-dark': { viewport: PHONE_VIEWPORT, theme: 'dark' },
  'wide-light': { viewport: WIDE_VIEWPORT, theme: 'light' },
  'wide-dark': { viewport: WIDE_VIEWPORT, theme: 'dark' },
  'narrow-paper-german': { viewport: { width: 320, height: 640 }, theme: 'paper', language: 'de' },
  landscape: { viewport: { width: 740, height: 360 }, theme: 'light' },
  'large-text': { viewport: PHONE_VIEWPORT, theme: 'light', isTextDoubled: true },
};

/** Returns the text of the elements that extend past a side of the window. */
function findClippedText() {
  const isInHorizontalScroller = (element) =>
    element !== null &&
    (getComputedStyle(element).overflowX === 'auto' ||
      isInHorizontalScroller(element.parentElement));
  return [...document.querySelectorAll('[dir]')]
    .filter(
      (element) =>
        element.checkVisibility({ opacityProperty: true, visibilityProperty: true }) &&
        !isInHorizontalScroller(element)
    )
    .filter((element) => {
      const { left, right } = element.getBoundingClientRect();
      return left < -1 || right > innerWidth + 1;
    })
    .map((element) => element.textContent);
}

/** Imitates a phone's 200% text setting, under which icons keep their size and chrome grows to 140%. */
const DOUBLED_TEXT_CSS = `
  [dir]:not([style*="feather"], [style*="octicons"], [dir] [dir], [aria-live] [dir]) { zoom: 2 }
  :is([data-testid="header-bar"], [role="tablist"], [data-testid="jump-open"]) [dir]:not([aria-hidden]),
  [data-testid="publish-summary"] { zoom: 1.4 !important }`;

for (const [variantName, variant] of Object.entries(VARIANTS)) {
  for (const [audience, tourScreens] of Object.entries({
    reader: tourReaderScreens,
    admin: tourAdminScreens,
  })) {
    test(`${audience} screens pass axe and clip no text: ${variantName}`, async ({
      page,
      app,
      server,
      remoteAdmin,
    }) => {
      const { viewport, theme, language = 'en', isTextDoubled } = variant;
      test.setTimeout(600_000);
      await page.setViewportSize(viewport);
      await page.addInitScript(
        (value) => localStorage.setItem('descant.settings', JSON.stringify({ version: 1, value })),
        { theme, language }
      );

      await tourScreens({ app, server, remoteAdmin }, language, async (screenName) => {
        if (isTextDoubled) await page.addStyleTag({ content: DOUBLED_TEXT_CSS });
        await page.mouse.move(0, 0);
        await page.waitForTimeout(SETTLE_MS);
        await page.screenshot({ path: `test-results/screens/${variantName}/${screenName}.png` });
        const { violations } = await new AxeBuilder({ page })
          .withTags(WCAG_TAGS)
          .setLegacyMode()
          .exclude('iframe')
          .analyze();
        const findings = violations.flatMap(({ id, nodes }) =>
          nodes.map(({ html }) => `${id}: ${html}`)
        );
        expect.soft(findings, `axe on ${screenName}`).toEqual([]);
        expect
          .soft(await page.evaluate(findClippedText), `clipped text on ${screenName}`)
          .toEqual([]);
      });
    });
  }
}
