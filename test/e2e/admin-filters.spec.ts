import { expect, test } from './support/fixtures';

test.beforeEach(({ app }) => app.signInAt('/admin/filters'));

async function addLanguage(app, name) {
  await app.pressButton('Add a language');
  await app.getTextbox('Name').fill(name);
  await app.pressButton('Done');
}

test('refuses to delete an entry that hymns use', async ({ app }) => {
  await app.pressButton('Delete English');
  await app.expectToast('Used by 20 hymns.');
});

test('refuses a name that differs only in case', async ({ app }) => {
  await addLanguage(app, 'ENGLISH');
  await expect(app.getText('That name is already in the list.')).toBeVisible();
});

test('returns the focus to the button that opened a dialog', async ({ app }) => {
  await addLanguage(app, 'Twi');
  await expect(app.getButton('Add a language')).toBeFocused();
});

test('publishes a new order', async ({ app, remoteAdmin }) => {
  await app.pressButton('Move English down');
  await app.pressButton('Save');
  await app.expectToast('Filters published.');
  expect((await remoteAdmin.fetchFilters()).languages[1].name).toBe('English');
});

test('keeps both admins’ additions after a conflict', async ({ app, remoteAdmin }) => {
  await addLanguage(app, 'Twi');
  const base = await remoteAdmin.fetchFilters();
  await remoteAdmin.saveFilters({
    ...base,
    base,
    languages: [...base.languages, { id: 'sw', name: 'Kiswahili', order: 9 }],
  });
  await app.pressButton('Save');
  await app.pressButton('Save mine');
  await app.expectToast('Filters published.');
  const { languages } = await remoteAdmin.fetchFilters();
  expect(languages.slice(3).map(({ name }) => name)).toEqual(['Kiswahili', 'Twi']);
});
