import { snapshotStampContent } from 'src/operations/photos/snapshotStampContent';
import {
  launchWithDeviceState,
  POSITION_A,
  POSITION_B,
  setDevicePosition,
  suspendAndResumeApp,
} from '../support/deviceState';
import { createFix } from '../support/stampContent';
import { START_TIME_MS } from '../support/testContext';

const MINUTE_MS = 60_000;
const HOUR_MS = 3_600_000;

it('stays fresh while the device stands still for 60 s', async () => {
  const context = await launchWithDeviceState();

  await context.services.clock.advanceTime(MINUTE_MS);

  expect(snapshotStampContent(context).fixAgeS).toBe(0);
});

it('grows after the signal is lost', async () => {
  const context = await launchWithDeviceState();

  context.services.location.position = null;
  await context.services.clock.advanceTime(31_000);

  expect(snapshotStampContent(context).fixAgeS).toBe(31);
});

it.each([HOUR_MS, -HOUR_MS])(
  'settles on 0 when live fixes are %p ms off the device clock',
  async clockSkewMs => {
    const context = await launchWithDeviceState({ location: { clockSkewMs } });

    await context.services.clock.advanceTime(1000);

    expect(snapshotStampContent(context).fixAgeS).toBe(0);
  },
);

it.each([HOUR_MS, -HOUR_MS])(
  'counts from the last live fix when fixes are %p ms off the device clock',
  async clockSkewMs => {
    const context = await launchWithDeviceState({ location: { clockSkewMs } });
    await context.services.clock.advanceTime(1000);

    context.services.location.position = null;
    await context.services.clock.advanceTime(45_000);

    expect(snapshotStampContent(context).fixAgeS).toBe(45);
  },
);

it('counts from the timestamp of a cached first fix', async () => {
  const cachedFix = createFix({ timestampMs: START_TIME_MS - 40 * MINUTE_MS });

  const context = await launchWithDeviceState({
    location: { cachedFix, position: null },
  });

  expect(snapshotStampContent(context).fixAgeS).toBe(2400);
});

it('counts from the timestamp of a second cached fix', async () => {
  const context = await launchWithDeviceState({ location: { position: null } });
  const watchPosition = jest.spyOn(context.services.location, 'watchPosition');
  await suspendAndResumeApp(context);
  const [{ onFix }] = watchPosition.mock.lastCall;

  onFix(createFix({ timestampMs: START_TIME_MS - 41 * MINUTE_MS }));
  onFix(createFix({ timestampMs: START_TIME_MS - 40 * MINUTE_MS }));

  expect(snapshotStampContent(context).fixAgeS).toBe(2400);
});

it('is not reset when a restarted watch repeats the last fix', async () => {
  const context = await launchWithDeviceState({
    location: { clockSkewMs: HOUR_MS },
  });
  context.services.location.position = null;
  context.services.location.cachedFix = createFix({
    timestampMs: START_TIME_MS + HOUR_MS,
  });

  await context.services.clock.advanceTime(MINUTE_MS);

  expect(snapshotStampContent(context).fixAgeS).toBe(60);
});

it('belongs to the newest fix when a restarted watch reports an older one', async () => {
  const context = await launchWithDeviceState();
  context.services.location.position = null;
  context.services.location.cachedFix = createFix({
    ...POSITION_B,
    timestampMs: START_TIME_MS - HOUR_MS,
  });

  await suspendAndResumeApp(context, MINUTE_MS);

  expect(snapshotStampContent(context)).toMatchObject({
    ...POSITION_A,
    fixAgeS: 60,
  });
});

it('is unknown, so the fix is dropped, after the device clock is set back', async () => {
  const context = await launchWithDeviceState();
  context.services.location.position = null;

  context.services.clock.setNowMs(START_TIME_MS - HOUR_MS);
  await suspendAndResumeApp(context);

  expect(snapshotStampContent(context)).toMatchObject({
    lat: null,
    fixAgeS: null,
  });
});

it('belongs to the next live fix after the device clock is set back', async () => {
  const context = await launchWithDeviceState();

  context.services.clock.setNowMs(START_TIME_MS - HOUR_MS);
  await setDevicePosition(context, POSITION_B);

  expect(snapshotStampContent(context)).toMatchObject({
    ...POSITION_B,
    fixAgeS: 0,
  });
});
