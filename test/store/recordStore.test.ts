import { createRecordStore } from 'src/store/recordStore';
import { createObjectGuard, isNumber } from 'src/store/typeGuards';
import { createFakeDisk } from '../../dev/fakes/disk';
import { createFakeKeyValueStorage } from '../../dev/fakes/keyValueStorage';
import { failDiskChanges } from '../support/disk';

const isItem = createObjectGuard({ count: isNumber });

let disk;

beforeEach(() => {
  disk = createFakeDisk({
    values: [
      ['item:a', '{"schemaVersion":1,"record":{"count":1}}'],
      ['item:b', '{"schemaVersion":1,"record":{"count":2}}'],
    ],
  });
});

function openStore() {
  return createRecordStore(createFakeKeyValueStorage(disk), 'item', isItem);
}

it('loads only the records of its type', () => {
  disk.values.set('items:c', '{"schemaVersion":1,"record":{"count":3}}');

  expect(openStore().getAll()).toEqual([{ count: 1 }, { count: 2 }]);
});

it('returns several records in the requested order, without unknown ids', () => {
  expect(openStore().getMany(['b', 'z', 'a'])).toEqual([
    { count: 2 },
    { count: 1 },
  ]);
});

describe('save', () => {
  it('stores the record with its schemaVersion under its own key', () => {
    openStore().save('c', { count: 3 });

    expect(disk.values.get('item:c')).toBe(
      '{"schemaVersion":1,"record":{"count":3}}',
    );
  });

  it('notifies subscribers', () => {
    const store = openStore();
    const counts = [];
    store.state.subscribe(({ records }) => counts.push(records.get('a').count));

    store.save('a', { count: 3 });

    expect(counts).toEqual([3]);
  });

  it('keeps the identity of the other records', () => {
    const store = openStore();
    const otherRecord = store.get('b');

    store.save('a', { count: 3 });

    expect(store.get('b')).toBe(otherRecord);
  });

  it('keeps the previous record when the write fails', () => {
    const store = openStore();
    failDiskChanges(disk, 'write', 'item:a');

    expect(() => store.save('a', { count: 3 })).toThrow('EIO');
    expect(store.get('a')).toEqual({ count: 1 });
  });

  it.each([undefined, NaN, Infinity, '3'])(
    'refuses a count of %p, which could not be read back',
    count => {
      expect(() => openStore().save('a', { count })).toThrow(
        'The record would be unreadable at the next launch: key=item:a',
      );
    },
  );
});

it('publishes a change without storing it', () => {
  const store = openStore();

  store.publish('a', { count: 3 });

  expect([store.get('a'), openStore().get('a')]).toEqual([
    { count: 3 },
    { count: 1 },
  ]);
});

describe('remove', () => {
  it('removes the keys of the given ids', () => {
    openStore().remove(['a', 'z']);

    expect(Array.from(disk.values.keys())).toEqual(['item:b']);
  });

  it('notifies subscribers once for several records', () => {
    const store = openStore();
    const listener = jest.fn();
    store.state.subscribe(listener);

    store.remove(['a', 'b']);

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('shows the records that are left when a removal fails', () => {
    const store = openStore();
    failDiskChanges(disk, 'remove', 'item:b');

    expect(() => store.remove(['a', 'b'])).toThrow('EIO');
    expect(store.getAll()).toEqual([{ count: 2 }]);
  });
});

describe.each([
  ['no content', ''],
  ['truncated JSON', '{"schemaVersion":1,"rec'],
  ['JSON null', 'null'],
  ['no schemaVersion', '{"record":{"count":1}}'],
  ['a newer schemaVersion', '{"schemaVersion":999,"record":{"count":1}}'],
  ['a missing field', '{"schemaVersion":1,"record":{}}'],
  ['a field of the wrong type', '{"schemaVersion":1,"record":{"count":"1"}}'],
])('a value with %s', (_name, json) => {
  beforeEach(() => {
    disk.values.set('item:a', json);
  });

  it('is listed as unreadable', () => {
    expect(openStore().unreadableIds).toEqual(new Set(['a']));
  });

  it('does not hide the other records', () => {
    expect(openStore().getAll()).toEqual([{ count: 2 }]);
  });

  it('is not overwritten', () => {
    expect(() => openStore().save('a', { count: 3 })).toThrow(
      'An unreadable record must not be overwritten: key=item:a',
    );
  });

  it('is not removed', () => {
    openStore().remove(['a']);

    expect(disk.values.get('item:a')).toBe(json);
  });
});
