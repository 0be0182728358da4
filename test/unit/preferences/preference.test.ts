import { z } from 'zod';
import { createPreference } from '@/services/preferences/preference';
import { createMemoryStorage } from '@/test/support/memory-storage';

const STORAGE_KEY = 'descant.numbers';

async function loadPreference(storage) {
  const preference = createPreference(storage, 'numbers', z.array(z.int()).default([]));
  await preference.loadValue();
  return preference;
}

function appendNumber(preference, number) {
  return preference.updateValue((numbers) => [...numbers, number]);
}

test('concurrent updates are all kept after a restart', async () => {
  const storage = createMemoryStorage();
  const preference = await loadPreference(storage);
  await Promise.all([1, 2, 3].map((number) => appendNumber(preference, number)));
  expect((await loadPreference(storage)).getSnapshot()).toEqual([1, 2, 3]);
});

test('an update keeps what another tab has stored', async () => {
  const storage = createMemoryStorage();
  const [firstTab, secondTab] = [await loadPreference(storage), await loadPreference(storage)];
  await appendNumber(firstTab, 1);
  await appendNumber(secondTab, 2);
  expect(secondTab.getSnapshot()).toEqual([1, 2]);
});

test('a failed write rejects and leaves the snapshot unchanged', async () => {
  const setItem = () => Promise.reject(new Error('storage is full'));
  const preference = await loadPreference({ ...createMemoryStorage(), setItem });
  await expect(appendNumber(preference, 1)).rejects.toThrow('storage is full');
  expect(preference.getSnapshot()).toEqual([]);
});

test('a value that breaks the schema is not stored', async () => {
  const storage = createMemoryStorage();
  await expect(appendNumber(await loadPreference(storage), 1.5)).rejects.toThrow();
  expect(storage.items.size).toBe(0);
});

describe.each([
  ['truncated JSON', '{"version":1,"value":[1,'],
  ['a value of another shape', '{"version":1,"value":"text"}'],
  ['a later format version', '{"version":99,"value":[1]}'],
])('%s', (_name, storedJson) => {
  test('loads as the default and stays in storage', async () => {
    const storage = createMemoryStorage({ [STORAGE_KEY]: storedJson });
    expect((await loadPreference(storage)).getSnapshot()).toEqual([]);
    expect(storage.items.get(STORAGE_KEY)).toBe(storedJson);
  });

  test('is kept under a backup key after an update', async () => {
    const storage = createMemoryStorage({ [STORAGE_KEY]: storedJson });
    await appendNumber(await loadPreference(storage), 1);
    expect([...storage.items]).toContainEqual([expect.stringContaining('.backup.'), storedJson]);
  });
});
