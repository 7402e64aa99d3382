import { createDonationsStore } from '@/src/store/donations.store';
import { createSettingsStore } from '@/src/store/settings.store';
import { createFakeStorage } from '@/test/fakes/createFakeStorage';
import { createHistory } from '@/test/support/fixtures';

let storage;

beforeEach(() => {
  storage = createFakeStorage();
});

it('leaves the state unchanged when a write fails', async () => {
  const store = createDonationsStore(storage);
  await store.loadState();
  storage.shouldFailWrite = () => true;

  await expect(store.updateState(() => createHistory(['2027-01-08']))).rejects.toThrow(
    'Cannot write',
  );

  expect(store.getState().donations).toEqual([]);
});

it('refuses to write a state that it could not read back', async () => {
  const store = createDonationsStore(storage);
  await store.loadState();

  await expect(store.updateState(() => createHistory(['2027-02-30']))).rejects.toThrow('date');
});

it.each([
  ['truncated JSON', '{"version":1,"data":{"donat'],
  ['an empty value', ''],
  ['an invalid shape', '{"version":1,"data":{"donations":7}}'],
  ['a newer version', JSON.stringify({ version: 2, data: createHistory() })],
])('never overwrites %s', async (_description, storedValue) => {
  storage.writeValue('dropby/donations', storedValue);
  const store = createDonationsStore(storage);

  await expect(store.loadState()).rejects.toThrow();
  await expect(store.updateState(() => createHistory())).rejects.toThrow(
    'before it has been loaded',
  );

  expect(storage.readValue('dropby/donations')).toBe(storedValue);
});

it('applies concurrent updates one after the other', async () => {
  const store = createSettingsStore(storage);
  await store.loadState();

  await Promise.all([store.saveSettings({ sex: 'female' }), store.saveSettings({ theme: 'dark' })]);

  expect(JSON.parse(storage.readValue('dropby/settings')).data).toEqual({
    sex: 'female',
    theme: 'dark',
  });
});
