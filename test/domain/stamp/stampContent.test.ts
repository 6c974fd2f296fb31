import { createDefaultSettings } from 'src/domain/settings';
import { createStampContent } from 'src/domain/stamp/stampContent';
import {
  ALL_SWITCHES_OFF,
  createFix,
  NO_LOCATION,
} from '../../support/stampContent';

const SOURCES = {
  settings: createDefaultSettings(null),
  fix: createFix(),
  time: { timeMs: 0, offsetMin: 60 },
  hasGeocoder: true,
};

it('leaves every location field null without a fix', () => {
  expect(createStampContent({ ...SOURCES, fix: null })).toMatchObject(
    NO_LOCATION,
  );
});

it('copies the switches and formats, and no other setting', () => {
  const options = { ...ALL_SWITCHES_OFF, coordFormat: 'dms', clock: '12h' };
  const settings = { ...SOURCES.settings, ...options };

  expect(createStampContent({ ...SOURCES, settings }).stampOptions).toEqual(
    options,
  );
});

it.each([
  ['pending', 'a fix within 150 m', { fix: createFix({ accuracyM: 150 }) }],
  [
    'pending',
    'a fix of unknown accuracy',
    { fix: createFix({ accuracyM: null }) },
  ],
  ['none', 'a fix wider than 150 m', { fix: createFix({ accuracyM: 151 }) }],
  ['none', 'no geocoder', { hasGeocoder: false }],
  [
    'none',
    'the switch off',
    { settings: { ...SOURCES.settings, showAddress: false } },
  ],
])('starts the address as %s with %s', (expected, _description, changes) => {
  expect(createStampContent({ ...SOURCES, ...changes }).addressState).toBe(
    expected,
  );
});
