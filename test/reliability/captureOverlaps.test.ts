import { getStampChange } from 'src/domain/stamp/stampLines';
import { capturePhoto } from 'src/operations/photos/capturePhoto';
import { deletePhotos } from 'src/operations/photos/deletePhotos';
import { createFakeDisk } from '../../dev/fakes/disk';
import { startPausedJob } from '../support/pausedCalls';
import { launchAppFromDisk, restartApp } from '../support/seededApp';
import { listIntegrityViolations } from './support/storageChecks';

let context;

beforeEach(async () => {
  context = await launchAppFromDisk(createFakeDisk());
});

function startCapture(serviceName, methodName) {
  return startPausedJob(context.services[serviceName], methodName, () =>
    capturePhoto(context),
  );
}

describe('going to the background during a capture', () => {
  it.each([
    ['camera', 'readFrame'],
    ['fileSystem', 'moveFile'],
    ['imageResizer', 'resizeImage'],
    ['fileSystem', 'writeBase64'],
  ])(
    'at %s.%s stamps the time and the fix of the shutter press',
    async (serviceName, methodName) => {
      const { appState, clock } = context.services;
      const { result, resumeJob } = await startCapture(serviceName, methodName);

      appState.setForeground(false);
      await clock.advanceTime(600_000);
      resumeJob();

      expect(await result).toMatchObject({
        capturedAt: '2027-01-08T19:03:22.000Z',
        lat: 40.7128,
        fixAgeS: 0,
        stampVersion: 1,
      });
    },
  );

  it('stores nothing when the system takes the camera before the picture', async () => {
    const { appState, camera, disk } = context.services;
    const { result, resumeJob } = await startCapture('camera', 'takePhoto');

    appState.setForeground(false);
    camera.device.setState({ state: 'interrupted' });
    resumeJob();
    await Promise.allSettled([result]);

    expect([...disk.values.keys(), ...disk.files.keys()]).toEqual([]);
  });

  it('leaves an unstamped photo when the system ends the process before the stamp', async () => {
    await startCapture('fileSystem', 'writeBase64');
    context.services.appState.setForeground(false);

    const { stores } = await restartApp(context);

    expect(stores.photos.getAll().map(getStampChange)).toEqual(['unstamped']);
  });
});

describe('deleting a photo before its first stamp', () => {
  let captureStatus;

  beforeEach(async () => {
    const { result, resumeJob } = await startCapture(
      'imageResizer',
      'resizeImage',
    );
    const [photo] = context.stores.photos.getAll();
    const deletion = deletePhotos(context, [photo.id]);
    resumeJob();
    [{ status: captureStatus }] = await Promise.allSettled([result, deletion]);
  });

  it('does not report a failed capture', () => {
    expect(captureStatus).toBe('fulfilled');
  });

  it('leaves consistent storage', () => {
    expect(listIntegrityViolations(context)).toEqual([]);
  });
});
