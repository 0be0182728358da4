import { removeAdmin } from '@/server/auth/admins';
import { WIDE_VIEWPORT } from '@/test/support/chromium';
import { expect, test } from './support/fixtures';

const SB_1 = 'The Morning Breaks Across the Bay';

test.use({ serviceWorkers: 'block' });

async function signInFromMore(app, account) {
  await app.page.goto('/more');
  await app.getByTestId('more-sign-in').click();
  await app.pickGoogleAccount(() => app.getByTestId('sign-in-google').click(), account);
}

test('acceptance 11: an account that is not listed gets no admin menu', async ({ app, page }) => {
  await signInFromMore(app, 'visitor');
  await app.expectToast('This account has no admin rights.');
  await expect(page).toHaveURL('/more');
  await expect(app.getButton('Admin tools')).toBeHidden();
});

test('an admin has the admin menu until signing out', async ({ app }) => {
  await signInFromMore(app, 'admin');
  await expect(app.getButton('Admin tools')).toBeVisible();
  await app.pressButton(/^Sign out/);
  await expect(app.getButton('Admin tools')).toBeHidden();
});

test('the browser’s Back keeps the admin signed in', async ({ app, page }) => {
  await app.signInAt('/admin');
  await app.pressButton('Swap');
  await expect(page).toHaveURL('/admin/swap');
  await page.goBack();
  await expect(app.getByTestId('admin-row').first()).toBeVisible();
});

test('the Reader shows an edit that was made from it', async ({ app }) => {
  await app.signInAt('/sign-in');
  await app.getByTestId('hymn-row').first().click();
  await app.getByTestId('reader-menu').click();
  await app.pressButton('Edit hymn');
  await app.getByTestId('editor-title').fill('Corrected');
  await app.pressButton('Save');
  await app.expectHymn('Corrected');
});

test('the editor shows a text that was restored from its history', async ({ app, remoteAdmin }) => {
  await remoteAdmin.editHymn('sb-1', { title: 'A Mistake' });
  await app.signInAt('/admin/hymn/sb-1');
  await app.pressButton('History');
  await app.getByTestId('history-row').first().click();
  await app.pressButton('Restore the earlier text');
  await app.getByTestId('history-row').first().waitFor();
  await app.pressButton('Back');
  await expect(app.getByTestId('editor-title')).toHaveValue(SB_1);
});

test('the session token is never stored', async ({ app, page }) => {
  await app.signInAt('/admin');
  const stored = await page.evaluate(() =>
    JSON.stringify([localStorage, sessionStorage, document.cookie])
  );
  expect(stored).not.toContain('eyJ');
});

test('a new hymn takes the next free number and reaches the admin’s own copy', async ({
  app,
  page,
}) => {
  await app.signInAt('/admin/hymn/new');
  await expect(app.getByTestId('editor-number')).toHaveValue('21');
  await app.getByTestId('editor-title').fill('Lanterns on the Quay');
  await app.getByTestId('editor-lyrics').fill('The lanterns burn along the quay');
  await app.pressButton('Save');
  await app.openTab('Search');
  await page.keyboard.type('lanterns on');
  await expect(app.getByTestId('search-result').first()).toContainText('SB 21');
});

test.describe('the hymn editor', () => {
  test.use({ viewport: WIDE_VIEWPORT });
  test.beforeEach(async ({ app }) => {
    await app.signInAt('/admin');
    await app.getByTestId('admin-row').first().click();
    await app.getByTestId('editor-title').fill('My Title');
  });

  async function saveAndConfirm(app, buttonName = 'Save') {
    await app.pressButton(buttonName);
    await app.expectToast('Published “My Title”.');
  }

  test('acceptance 12: an audio link that ends in .txt blocks the save', async ({
    app,
    remoteAdmin,
  }) => {
    await app.getByTestId('editor-audioUrl').fill('https://example.org/hymn.txt');
    await app.pressButton('Save');
    await expect(app.getText(/^Use a link to a Google Drive file/)).toBeInViewport();
    expect((await remoteAdmin.fetchHymn('sb-1')).title).toBe(SB_1);
  });

  test('shows a duplicate number beside its field', async ({ app }) => {
    await app.getByTestId('editor-number').fill('2');
    await app.pressButton('Save');
    await expect(app.getText('Number 2 already used in this songbook.')).toBeInViewport();
  });

  test('previews the hymn while typing', async ({ app }) => {
    await app.getByTestId('editor-lyrics').fill('A verse\n\nRefrain:\nSing again');
    await expect(app.getByTestId('stanza-chorus')).toHaveText('RefrainSing again');
  });

  test('keeps the form if leaving is cancelled', async ({ app }) => {
    await app.pressButton('Back');
    await app.pressButton('Cancel');
    await expect(app.getByTestId('editor-title')).toHaveValue('My Title');
  });

  test('drops the draft if leaving is confirmed', async ({ app }) => {
    await app.pressButton('Back');
    await app.pressButton('Discard');
    await app.getByTestId('admin-row').first().click();
    await expect(app.getByTestId('editor-title')).toHaveValue(SB_1);
  });

  test('offers the unsaved form after a restart', async ({ app }) => {
    await app.signInAt('/admin');
    await app.getByTestId('admin-drafts').getByRole('button', { name: 'My Title' }).click();
    await expect(app.getByTestId('editor-title')).toHaveValue('My Title');
  });

  test('leaves no draft after a save', async ({ app }) => {
    await saveAndConfirm(app);
    await expect(app.getByTestId('admin-row').first()).toContainText('My Title');
    await expect(app.getByTestId('admin-drafts')).toBeHidden();
  });

  test('keeps the form through an expired token', async ({ app, page }) => {
    await page.route(
      '**/hymns/sb-1',
      (route) => route.continue({ headers: { authorization: 'Bearer expired' } }),
      { times: 1 }
    );
    await app.pressButton('Save');
    await app.pickGoogleAccount(() => app.pressButton('Sign in again'));
    await expect(app.getButton('Sign in again')).toBeHidden();
    await saveAndConfirm(app);
  });

  test('signs out an admin who was removed', async ({ app, server }) => {
    await removeAdmin(server.pool, 'admin@example.org');
    await app.pressButton('Save');
    await app.expectToast('This account has no admin rights.');
    await expect(app.getByTestId('sign-in-google')).toBeVisible();
  });

  test('says that a write went through although its response was lost', async ({ app, page }) => {
    await page.route('**/hymns/sb-1', (route) => route.fetch().then(() => route.abort()), {
      times: 1,
    });
    await app.pressButton('Save');
    await app.expectToast('your change went through');
  });

  test('says that a lost write did not go through, and keeps the form', async ({ app, page }) => {
    await page.route('**/hymns/sb-1', (route) => route.abort(), { times: 1 });
    await app.pressButton('Save');
    await expect(app.getText(/your change did not go through/)).toBeVisible();
    await expect(app.getByTestId('editor-title')).toHaveValue('My Title');
  });

  test('shows both versions when another admin saved first', async ({ app, remoteAdmin }) => {
    await remoteAdmin.editHymn('sb-1', { title: 'Their Title' });
    await app.pressButton('Save');
    await expect(app.getByTestId('diff-removed').last()).toContainText('Their Title');
    await expect(app.getByTestId('diff-added').last()).toContainText('My Title');
  });

  test('keeps another admin’s swap when the edit is saved over it', async ({
    app,
    remoteAdmin,
  }) => {
    await remoteAdmin.swapHymns('sb-1', 'sb-7');
    await app.pressButton('Save');
    await saveAndConfirm(app, 'Save mine');
    expect(await remoteAdmin.fetchHymn('sb-1')).toMatchObject({ title: 'My Title', number: 7 });
  });

  test('can bring back a hymn that another admin deleted', async ({ app, remoteAdmin }) => {
    await remoteAdmin.removeHymn('sb-1');
    await app.pressButton('Save');
    await saveAndConfirm(app, 'Save mine');
    expect((await remoteAdmin.fetchHymn('sb-1')).title).toBe('My Title');
  });

  test('deletes after a confirmation', async ({ app, remoteAdmin }) => {
    await app.pressButton('Delete');
    await app.getByTestId('dialog-confirm').click();
    await app.expectToast('Hymn deleted.');
    expect(await remoteAdmin.fetchHymn('sb-1')).toBeNull();
  });

  test('says that it is offline', async ({ app, context }) => {
    await context.setOffline(true);
    await expect(app.getText('You are offline. Admin tools need a connection.')).toBeVisible();
    await expect(app.getButton('Save')).toBeDisabled();
  });
});

test('a missing language is announced, since its field may be out of view', async ({
  app,
  remoteAdmin,
}) => {
  const base = await remoteAdmin.fetchFilters();
  const songbooks = base.songbooks.map((songbook) => ({ ...songbook, languageId: null }));
  await remoteAdmin.saveFilters({ ...base, base, songbooks });
  await app.signInAt('/admin/hymn/new');
  await app.pressButton('Save');
  await app.expectToast('Language: This is required.');
});
