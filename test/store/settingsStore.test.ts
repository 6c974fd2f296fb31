import { createDefaultSettings } from 'src/domain/settings';
import { createSettingsStore } from 'src/store/settingsStore';
import { createFakeDisk } from '../../dev/fakes/disk';
import { createFakeKeyValueStorage } from '../../dev/fakes/keyValueStorage';

let disk;

beforeEach(() => {
  disk = createFakeDisk();
});

function openStore() {
  return createSettingsStore(
    createFakeKeyValueStorage(disk),
    createDefaultSettings('US'),
  );
}

it('starts with the defaults', () => {
  expect(openStore().get()).toMatchObject({
    paperSize: 'letter',
    onboarded: false,
  });
});

it('writes nothing before the first update', () => {
  openStore();

  expect(disk.values.size).toBe(0);
});

it('keeps every update for the next launch', () => {
  const store = openStore();

  store.update({ companyName: 'Northspan' });
  store.update({ theme: 'dark' });

  expect(openStore().get()).toMatchObject({
    companyName: 'Northspan',
    theme: 'dark',
  });
});

it('notifies subscribers of an update', () => {
  const store = openStore();
  const themes = [];
  store.state.subscribe(settings => themes.push(settings.theme));

  store.update({ theme: 'dark' });

  expect(themes).toEqual(['dark']);
});

it('keeps the previous settings when the write fails', () => {
  const store = openStore();
  disk.freeBytes = 0;

  expect(() => store.update({ theme: 'dark' })).toThrow('key=settings:0');
  expect(store.get().theme).toBe('system');
});

it('refuses an undefined value, which would reset every setting at the next launch', () => {
  expect(() => openStore().update({ companyName: undefined })).toThrow(
    'would be unreadable',
  );
});

describe.each([[['settings:0']], [['settings:0', 'settings:1']]])(
  'with unreadable records at %j',
  keys => {
    beforeEach(() => {
      keys.forEach(key => disk.values.set(key, '{'));
    });

    it('starts with the defaults', () => {
      expect(openStore().get().paperSize).toBe('letter');
    });

    it('keeps an update for the next launch', () => {
      openStore().update({ theme: 'dark' });

      expect(openStore().get().theme).toBe('dark');
    });

    it('does not overwrite them', () => {
      openStore().update({ theme: 'dark' });

      expect(keys.filter(key => disk.values.get(key) !== '{')).toEqual([]);
    });
  },
);
