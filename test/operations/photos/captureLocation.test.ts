import { capturePhoto } from 'src/operations/photos/capturePhoto';
import { restampPhoto } from 'src/operations/photos/restampPhoto';
import { getPhoto } from 'src/operations/photos/updatePhoto';
import { waitForDelay } from 'src/operations/time';
import {
  captureAtPosition,
  launchWithDeviceState,
  POSITION_A,
  POSITION_B,
  setDevicePosition,
  suspendAndResumeApp,
} from '../../support/deviceState';
import { readStoredFile } from '../../support/disk';
import { readExif } from '../../support/imageInspection';
import { createSolidJpeg } from '../../support/images';
import { getRowText } from '../../support/stampContent';

function getLocationRows(photo) {
  return photo.stampedLines
    .filter(line => line.kind !== 'dateTime')
    .map(line => line.text);
}

it('keeps the time and the fix of the shutter press when saving takes 3 s', async () => {
  const context = await launchWithDeviceState();
  const { camera, clock } = context.services;
  const delay = waitForDelay(clock, 3000);
  camera.readFrame = () => delay.then(() => createSolidJpeg());

  const capture = capturePhoto(context);
  await setDevicePosition(context, POSITION_B);
  await clock.advanceTime(2000);

  expect(await capture).toMatchObject({
    ...POSITION_A,
    capturedAt: '2027-01-08T19:03:22.000Z',
  });
});

it('marks a mocked fix', async () => {
  const photo = await captureAtPosition(await launchWithDeviceState(), {
    isMocked: true,
    accuracyM: 0.02,
  });

  expect(getLocationRows(photo)).toEqual([
    '40.712800, -74.006000 · ±1 m · Alt 31 m',
    'Street 40.7128',
    'Location set by another app',
  ]);
});

it('stamps an approximate fix with its accuracy and no street address', async () => {
  const context = await launchWithDeviceState({ permission: 'approximate' });

  const photo = await captureAtPosition(context, {
    accuracyM: 2000,
    altitudeM: null,
  });

  expect(getLocationRows(photo)).toEqual(['40.712800, -74.006000 · ±2000 m']);
});

describe('with no fix at the shutter, re-stamped after a fix 20 min later', () => {
  let context;
  let photo;

  beforeAll(async () => {
    context = await launchWithDeviceState({ location: { position: null } });
    const { id } = await capturePhoto(context);
    await context.services.clock.advanceTime(1_200_000);
    await setDevicePosition(context, POSITION_B);
    await restampPhoto(context, id);
    photo = getPhoto(context, id);
  });

  it('still says that the location is unavailable', () => {
    expect(getLocationRows(photo)).toEqual(['Location unavailable']);
  });

  it('has no GPS tags', async () => {
    const tags = await readExif(readStoredFile(context, photo.stampedUri));

    expect(Object.keys(tags).filter(name => name.startsWith('GPS'))).toEqual(
      [],
    );
  });
});

describe('with no signal after 40 min in the background', () => {
  let context;
  let photo;

  beforeEach(async () => {
    context = await launchWithDeviceState();
    context.services.location.position = null;
    await suspendAndResumeApp(context, 2_400_000);
    photo = await capturePhoto(context);
  });

  it('stamps the age of the last fix', () => {
    expect(getRowText(photo.stampedLines, 'locationStatus')).toBe(
      'last known, 2400s ago',
    );
  });

  it.each([
    [true, 'Street 40.758'],
    [false, 'Address pending'],
  ])(
    'after a new fix, with isConnected %p, stamps "%s"',
    async (isConnected, expected) => {
      context.services.connectivity.setConnected(isConnected);

      const nextPhoto = await captureAtPosition(context, POSITION_B);

      expect(getRowText(nextPhoto.stampedLines, 'address')).toBe(expected);
    },
  );
});
