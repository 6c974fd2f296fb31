import { isStampOutdated } from 'src/domain/stamp/stampLines';
import { capturePhoto } from 'src/operations/photos/capturePhoto';
import {
  restampOutdatedPhotos,
  restampPhoto,
} from 'src/operations/photos/restampPhoto';
import { sharePhotos } from 'src/operations/photos/sharePhotos';
import { saveNote } from 'src/operations/photos/saveNote';
import { getPhoto } from 'src/operations/photos/updatePhoto';
import { POSITION_B, setDevicePosition } from '../../support/deviceState';
import { readStoredFile } from '../../support/disk';
import { generateTestReport } from '../../support/reports';
import { ALL_SWITCHES_OFF, getRowText } from '../../support/stampContent';
import { createTestContext } from '../../support/testContext';

let context;
let photo;

beforeEach(async () => {
  context = await createTestContext({ companyName: 'Northspan' });
  photo = await capturePhoto(context);
});

function readPhotoFile(field) {
  return Buffer.from(
    readStoredFile(context, getPhoto(context, photo.id)[field]),
  );
}

it.each(['originalUri', 'stampedUri'])(
  'leaves the same bytes at %s after three re-stamps',
  async field => {
    const before = readPhotoFile(field);

    for (let count = 0; count < 3; count++) {
      await restampPhoto(context, photo.id);
    }

    expect(readPhotoFile(field).equals(before)).toBe(true);
  },
);

it('increments stampVersion', async () => {
  await restampPhoto(context, photo.id);

  expect(getPhoto(context, photo.id).stampVersion).toBe(2);
});

it('removes the previous stamped file', async () => {
  await restampPhoto(context, photo.id);

  expect(() => readStoredFile(context, photo.stampedUri)).toThrow(
    'No such file',
  );
});

it('ignores later changes of the settings, the time zone and the position', async () => {
  const before = readPhotoFile('stampedUri');
  context.stores.settings.update({
    ...ALL_SWITCHES_OFF,
    companyName: 'Southspan',
    coordFormat: 'dms',
    clock: '12h',
  });
  context.services.clock.utcOffsetMin = 540;
  await setDevicePosition(context, POSITION_B);

  await restampPhoto(context, photo.id);

  expect(readPhotoFile('stampedUri').equals(before)).toBe(true);
});

it('brings an outdated stamp up to date', async () => {
  saveNote(context, photo.id, 'Repaired');

  await restampPhoto(context, photo.id);

  expect(isStampOutdated(getPhoto(context, photo.id))).toBe(false);
});

it('re-stamps only the outdated photos of a list', async () => {
  const outdatedPhoto = await capturePhoto(context);
  const photoIds = [photo.id, outdatedPhoto.id];
  saveNote(context, outdatedPhoto.id, 'Repaired');

  await restampOutdatedPhotos(context, photoIds);

  expect(photoIds.map(id => getPhoto(context, id).stampVersion)).toEqual([
    1, 2,
  ]);
});

it('reports a re-stamp that precedes sharing', async () => {
  saveNote(context, photo.id, 'Repaired');

  expect(await sharePhotos(context, [photo.id])).toMatchObject({
    restampedCount: 1,
  });
});

it('re-stamps before a report is generated', async () => {
  saveNote(context, photo.id, 'Repaired');

  await generateTestReport(context, [photo]);

  expect(getRowText(getPhoto(context, photo.id).stampedLines, 'note')).toBe(
    'Repaired',
  );
});
