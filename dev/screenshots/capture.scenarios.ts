import {
  backdateFix,
  suspendImageReads,
  updateAllPhotos,
} from './arrangeState';
import { addScenario } from './scenario';

addScenario(
  'permissions',
  { panel: { locationPromptResult: 'denied' } },
  async ({ app, tapControl, captureState }) => {
    await captureState('not-asked', 'Every photo shows');
    await tapControl('Allow camera');
    await tapControl('Allow location');
    await captureState('denied', 'Open settings');
    await app.setPanel({ locationPermission: 'approximate' });
    await captureState('approximate', 'Approximate only');
    await app.setPanel({ locationPermission: 'granted', geocoder: 'notSetUp' });
    await captureState('granted-without-geocoder', 'not set up');
  },
);

addScenario(
  'camera',
  { hasSampleData: true, panel: { fix: 'noSignal', network: 'offline' } },
  async ({ app, page, tapControl, captureState }) => {
    await captureState('searching', 'Searching');
    await app.setPanel({ fix: 'weak', flash: 'none' });
    await captureState('weak-address-pending-no-flash', 'Address pending');
    await app.setPanel({ fix: 'good', flash: 'available', network: 'online' });
    await captureState('fixed', 'Example Street');
    await app.setPanel({ cameraImage: 'construction' });
    await captureState('landscape');
    await app.setPanel({ cameraImage: 'electrical-panel', fix: 'switchedOff' });
    await backdateFix(page, 95_000);
    await captureState('stale', 'Stale');
    await app.setPanel({ locationPermission: 'denied' });
    await captureState('location-denied', 'Location is off');
    await app.setPanel({
      locationPermission: 'granted',
      fix: 'good',
      cameraPermission: 'denied',
    });
    await captureState('no-permission', 'Camera access is off');
    await app.setPanel({
      cameraPermission: 'granted',
      cameraState: 'unavailable',
    });
    await captureState('no-camera', 'No camera found');
    await app.setPanel({ cameraState: 'error' });
    await captureState('error', 'The camera stopped');
    await app.setPanel({ cameraState: 'ready', freeStorage: 'low' });
    await tapControl('Take photo');
    await captureState('not-enough-storage', 'Not enough storage');
    await app.setPanel({ freeStorage: 'ample' });
    await suspendImageReads(page);
    await tapControl('Take photo');
    await captureState('saving', 'Saving photo');
  },
);

addScenario(
  'photo',
  { hasSampleData: true, panel: { network: 'offline', fix: 'noSignal' } },
  async ({
    app,
    page,
    findText,
    takePhoto,
    tapControl,
    typeText,
    captureState,
  }) => {
    await takePhoto();
    await captureState('new');
    await typeText(
      'Note',
      'Ballast blocks seated, guy wires tight. Reseal the conduit entry before winter.',
    );
    await page.setViewportSize({ width: 390, height: 560 });
    await captureState('above-keyboard');
    await page.setViewportSize({ width: 390, height: 844 });
    await findText('Original size').scrollIntoViewIfNeeded();
    await captureState('no-location');

    await tapControl('Next photo');
    await app.setPanel({ fix: 'good' });
    await findText('Fixed').waitFor();
    await app.setPanel({ fix: 'noSignal' });
    await backdateFix(page, 95_000);
    await takePhoto();
    await findText('Altitude').scrollIntoViewIfNeeded();
    await captureState('stale-address-pending');
    await app.setPanel({ network: 'online' });
    await tapControl('Next photo');
    await tapControl('Gallery');
    await tapControl(/^Photo at/);
    await captureState('late-address', 'Address found');
    await typeText(
      'Note',
      'Spalling along the north edge of the slab. '.repeat(12),
    );
    await captureState('note-at-limit', 'Limit reached');
    await suspendImageReads(page);
    await tapControl('Re-stamp');
    await captureState('restamping', 'Updating stamp');
  },
);

addScenario(
  'saved-photo',
  { hasSampleData: true },
  async ({ page, findText, tapControl, captureState }) => {
    await tapControl('Gallery');
    await tapControl(/^Photo at/);
    await tapControl('View photo full screen');
    await captureState('full-screen');
    await page.mouse.dblclick(40, 540, { delay: 40 });
    await captureState('zoomed');
    await tapControl('Close');
    await findText('Original size').scrollIntoViewIfNeeded();
    await captureState('all-metadata');
    await tapControl('Delete photo');
    await captureState('delete-confirmation', 'Used in');
    await tapControl('Cancel');
    await tapControl('Back');
    await updateAllPhotos(page, { address: null, addressState: 'failed' });
    await tapControl(/^Photo at/);
    await captureState('address-failed', 'No address was found');
    await updateAllPhotos(page, { stampedUri: 'stamped/missing.jpg' });
    await captureState('missing-file', 'Image file missing');
  },
);

addScenario('app', { hasSampleData: true }, async ({ page, captureState }) => {
  await page.evaluate(() => {
    // A fix without coordinates makes the live stamp throw while it renders.
    window.preview.fakes.location.position = {
      lat: '' as never,
      lon: 0,
      accuracyM: 4000,
      altitudeM: null,
      isMocked: false,
    };
  });
  await captureState('error-boundary', 'Something went wrong');
  await page.addInitScript(() => {
    window.addEventListener('previewready', () => {
      window.preview.fakes.permissions.checkStatuses = () =>
        new Promise(() => {});
    });
  });
  await page.reload();
  await page.getByLabel('Waystamp is starting').waitFor();
  await captureState('launch');
});
