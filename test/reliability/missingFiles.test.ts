import { deletePhotos } from 'src/operations/photos/deletePhotos';
import { restampPhoto } from 'src/operations/photos/restampPhoto';
import { sharePhotos } from 'src/operations/photos/sharePhotos';
import { MissingFileError } from 'src/types';
import { createFakeDisk } from '../../dev/fakes/disk';
import { generateTestReport } from '../support/reports';
import { createSeed, launchAppFromDisk } from '../support/seededApp';
import { getSharedFiles } from '../support/testContext';
import {
  listBrokenReferences,
  listIntegrityViolations,
} from './support/storageChecks';

let seed;
let photo;

beforeAll(async () => {
  seed = await createSeed();
  photo = seed.photos[0];
});

function launchWithoutFiles(...paths) {
  const disk = createFakeDisk(seed.disk);
  paths.forEach(path => disk.files.delete(`/documents/${path}`));
  return launchAppFromDisk(disk);
}

describe.each(['originalUri', 'stampedUri', 'thumbnailUri', 'logoUri'])(
  'a photo without the file at %s',
  fieldName => {
    let context;

    beforeEach(async () => {
      context = await launchWithoutFiles(photo[fieldName]);
    });

    it('can be shared', async () => {
      await sharePhotos(context, [photo.id]);

      expect(getSharedFiles(context)).toMatchObject([
        { name: '2027-01-08_14-03-22.jpg' },
      ]);
    });

    it('can be printed', async () => {
      expect((await generateTestReport(context, seed.photos)).pageCount).toBe(
        2,
      );
    });

    it('can be deleted', async () => {
      await deletePhotos(context, [photo.id]);

      expect(listIntegrityViolations(context)).toEqual([]);
    });
  },
);

describe('re-stamping a photo without its original', () => {
  it('names the missing file as the cause', async () => {
    const context = await launchWithoutFiles(photo.originalUri);

    await expect(restampPhoto(context, photo.id)).rejects.toThrow(
      MissingFileError,
    );
  });

  it('keeps the stamped image, which is the last copy', async () => {
    const context = await launchWithoutFiles(photo.originalUri);

    await Promise.allSettled([restampPhoto(context, photo.id)]);

    expect(listBrokenReferences(context)).toEqual([photo.originalUri]);
  });
});

it('keeps the PDF of a report whose photo has no image left', async () => {
  const context = await launchWithoutFiles(photo.originalUri, photo.stampedUri);

  await Promise.allSettled([generateTestReport(context, seed.photos)]);

  expect(context.stores.reports.get('report-1')).toMatchObject({
    state: 'failed',
    pdfUri: seed.report.pdfUri,
  });
});

it('replaces a missing PDF by regenerating', async () => {
  const context = await launchWithoutFiles(seed.report.pdfUri);

  await generateTestReport(context, seed.photos);

  expect(listIntegrityViolations(context)).toEqual([]);
});
