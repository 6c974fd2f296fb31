import { parseLocationFix } from 'src/adapters/locationFix';
import { setPlatform } from './support';

function buildPosition(coords = {}) {
  return {
    coords: {
      latitude: -1.455833,
      longitude: -48.503887,
      accuracy: 4.2,
      altitude: 12.5,
      altitudeAccuracy: 3,
      heading: 0,
      speed: 0,
      ...coords,
    },
    timestamp: 1_800_000_000_000.75,
  };
}

beforeEach(() => setPlatform('ios'));

it('converts a native position', () => {
  expect(parseLocationFix(buildPosition())).toEqual({
    lat: -1.455833,
    lon: -48.503887,
    accuracyM: 4.2,
    altitudeM: 12.5,
    timestampMs: 1_800_000_000_000,
    isMocked: false,
  });
});

it.each([
  ['android', 0, undefined, null],
  ['android', -44.4, undefined, -44.4],
  ['ios', 12.5, -1, null],
  ['ios', 12.5, 0, null],
  ['ios', 0, 3, 0],
  ['ios', -44.4, 3, -44.4],
])(
  'on %s reads altitude %d with altitudeAccuracy %s as %s',
  (os, altitude, altitudeAccuracy, expected) => {
    setPlatform(os);

    const fix = parseLocationFix(buildPosition({ altitude, altitudeAccuracy }));

    expect(fix?.altitudeM).toBe(expected);
  },
);

it.each([
  [0, null],
  [0.02, 0.02],
])('reads accuracy %d as %s', (accuracy, expected) => {
  expect(parseLocationFix(buildPosition({ accuracy }))?.accuracyM).toBe(
    expected,
  );
});

it('discards a position with a negative accuracy', () => {
  expect(parseLocationFix(buildPosition({ accuracy: -1 }))).toBeNull();
});

it('marks a mocked position', () => {
  expect(parseLocationFix({ ...buildPosition(), mocked: true })?.isMocked).toBe(
    true,
  );
});
