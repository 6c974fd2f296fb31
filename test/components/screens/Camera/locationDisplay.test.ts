import {
  getGpsStatus,
  getLocationWarning,
} from 'src/components/screens/Camera/locationDisplay';
import { createFix } from '../../../support/stampContent';

function createSnapshot(changes) {
  return {
    permission: 'granted',
    fix: createFix(),
    hasWatchError: false,
    nowMs: 0,
    ...changes,
  };
}

describe('getGpsStatus', () => {
  it.each([
    [{ permission: 'denied' }, 'No location', 'warning'],
    [{ permission: 'undetermined' }, 'No location', 'warning'],
    [{ fix: null }, 'Searching', 'onSurfaceVariant'],
    [{ nowMs: 30_000 }, 'Fixed ±4 m', 'primary'],
    [{ nowMs: 30_001 }, 'Stale', 'warning'],
    [{ fix: createFix({ isMocked: true }) }, 'Simulated', 'warning'],
  ])('describes %j as "%s"', (changes, label, color) => {
    expect(getGpsStatus(createSnapshot(changes))).toEqual({ label, color });
  });

  it.each([
    [null, 'Fixed', 'primary'],
    [50, 'Fixed ±50 m', 'primary'],
    [50.1, 'Weak ±51 m', 'warning'],
  ])('describes an accuracy of %p as "%s"', (accuracyM, label, color) => {
    const snapshot = createSnapshot({ fix: createFix({ accuracyM }) });

    expect(getGpsStatus(snapshot)).toEqual({ label, color });
  });
});

describe('getLocationWarning', () => {
  it.each([
    [{ permission: 'undetermined' }, /^Location is off/, 'requestAccess'],
    [{ permission: 'denied' }, /^Location is off/, 'openSettings'],
    [{ permission: 'approximate' }, /^Location is approximate/, 'openSettings'],
    [{ hasWatchError: true, fix: null }, /^No location signal/, null],
    [{ hasWatchError: true, nowMs: 30_001 }, /^No location signal/, null],
  ])('warns about %j', (changes, expectedMessage, actionName) => {
    expect(getLocationWarning(createSnapshot(changes))).toEqual({
      message: expect.stringMatching(expectedMessage),
      actionName,
    });
  });

  it.each([
    ['a fresh fix', {}],
    ['the search for a first fix', { fix: null }],
    ['a stale fix without a watch error', { nowMs: 30_001 }],
    ['a watch error while the fix is fresh', { hasWatchError: true }],
  ])('does not warn about %s', (_state, changes) => {
    expect(getLocationWarning(createSnapshot(changes))).toBeNull();
  });
});
