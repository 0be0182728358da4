import { expect, type Page } from '@playwright/test';

/** Locators and steps that many tests share. Screens beneath the current one stay in the DOM, hidden. */
export class AppDriver {
  constructor(
    readonly page: Page,
    readonly googleUrl?: string
  ) {}

  getByTestId(testId: string) {
    return this.page.getByTestId(testId).filter({ visible: true });
  }

  getText(text: string | RegExp) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  getButton(name: string | RegExp) {
    return this.page.getByRole('button', { name, exact: true });
  }

  getTextbox(name: string) {
    return this.page.getByRole('textbox', { name, exact: true });
  }

  pressButton(name: string | RegExp) {
    return this.getButton(name).last().click();
  }

  openTab(name: string) {
    return this.page.getByRole('tab', { name }).click();
  }

  async chooseOption(fieldName: string | RegExp, optionName: string) {
    await this.pressButton(fieldName);
    await this.page.getByRole('dialog').getByRole('radio', { name: optionName }).click();
  }

  expectToast(text: string) {
    return expect(this.getByTestId('toast-message')).toContainText(text);
  }

  expectHymn(title: string) {
    return expect(this.getByTestId('reader-title')).toHaveText(title);
  }

  /** Opens the hymn list and waits for its rows. */
  async launchApp() {
    await this.page.goto('/');
    await this.getByTestId('hymn-row').first().waitFor();
  }

  async visitHymn(id: string) {
    await this.page.goto(`/hymn/${id}`);
    await this.getByTestId('reader-lyrics').waitFor();
  }

  async syncLibrary() {
    const response = this.page.waitForResponse(/\/(meta|changes)/);
    await this.getByTestId('sync-button').click();
    await response;
    await expect(this.getByTestId('sync-button')).not.toContainText('Syncing');
    await this.expectToast('Your hymns are up to date.');
  }

  /** Gives the page a share sheet, which desktop Chromium lacks. */
  recordSharedText() {
    return this.page.addInitScript(() => {
      navigator.share = async ({ text }) => sessionStorage.setItem('sharedText', text);
    });
  }

  readSharedText() {
    return this.page.evaluate(() => sessionStorage.getItem('sharedText'));
  }

  /** Sends the app to the background, or brings it to the foreground. */
  setVisibility(state: 'hidden' | 'visible') {
    return this.page.evaluate((value) => {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }, state);
  }

  /** Answers the next sign-in popup with the stand-in's picker, in place of Google's. */
  async pickGoogleAccount(openPopup: () => Promise<void>, account = 'admin') {
    await this.page.context().route('https://accounts.google.com/**', (route) => {
      const location = `${this.googleUrl}/authorize${new URL(route.request().url()).search}`;
      return route.fulfill({ status: 302, headers: { location } });
    });
    const popup = this.page.waitForEvent('popup');
    await openPopup();
    await (await popup).getByTestId(`account-${account}`).click();
  }

  async signInAt(path: string) {
    await this.page.goto(path);
    await this.pickGoogleAccount(() => this.getByTestId('sign-in-google').click());
    await expect(this.getByTestId('sign-in-google')).toBeHidden();
  }

  /** Drags with a finger, which Playwright has no call for. Each path is one finger's two ends. */
  async dragFingers(...paths: { x: number; y: number }[][]) {
    const session = await this.page.context().newCDPSession(this.page);
    const stepCount = 12;
    for (let step = 0; step <= stepCount; step++) {
      const touchPoints = paths.map(([from, to], id) => ({
        id,
        x: from.x + ((to.x - from.x) * step) / stepCount,
        y: from.y + ((to.y - from.y) * step) / stepCount,
      }));
      await session.send('Input.dispatchTouchEvent', {
        type: step === 0 ? 'touchStart' : 'touchMove',
        touchPoints,
      });
    }
    await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  }
}
