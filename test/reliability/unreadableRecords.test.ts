import { removeLogo } from 'src/operations/logo/storedLogo';
import { deletePhotos } from 'src/operations/photos/deletePhotos';
import { createFakeDisk } from '../../dev/fakes/disk';
import { hasStoredFile } from '../support/disk';
import { generateTestReport } from '../support/reports';
import {
  createSeed,
  launchAppFromDisk,
  restartApp,
} from '../support/seededApp';
import { listIntegrityViolations } from './support/storageChecks';

describe('while the second photo of a report is unreadable', () => {
  let seed;
  let context;
  let photoKey;

  beforeAll(async () => {
    seed = await createSeed();
    photoKey = `photo:${seed.photos[1].id}`;
  });

  beforeEach(async () => {
    const disk = createFakeDisk(seed.disk);
    disk.values.set(photoKey, '{');
    context = await launchAppFromDisk(disk);
  });

  it('the first photo opens', () => {
    expect(context.stores.photos.getAll()).toEqual([seed.photos[0]]);
  });

  it('regenerating names the photo instead of leaving it out', async () => {
    await expect(
      generateTestReport(context, seed.photos),
    ).rejects.toMatchObject({
      name: 'ReportPhotoMissingError',
      photoNumber: 2,
    });
  });

  it('a launch keeps a cached address that the photo may use', async () => {
    context.stores.geocodeCache.save('1.0000,2.0000', {
      key: '1.0000,2.0000',
      address: '1 Quay Road',
      fetchedAt: '2027-01-08T19:03:22.000Z',
    });

    const { stores } = await restartApp(context);

    expect(stores.geocodeCache.get('1.0000,2.0000').address).toBe(
      '1 Quay Road',
    );
  });

  it('a launch keeps its original although the journal lists it', async () => {
    const { originalUri } = seed.photos[1];
    context.stores.fileJournal.save('entry-1', { paths: [originalUri] });

    const { services } = await restartApp(context);

    expect(services.disk.files.has(`/documents/${originalUri}`)).toBe(true);
  });

  it('removing the logo keeps the file that the photo refers to', async () => {
    await removeLogo(context);

    expect(hasStoredFile(context, seed.photos[1].logoUri)).toBe(true);
  });

  it('deleting the first photo frees its original', async () => {
    const { id, originalUri } = seed.photos[0];

    await deletePhotos(context, [id]);

    expect(hasStoredFile(context, originalUri)).toBe(false);
  });

  it('a release that can read the record finds its files', async () => {
    context.services.disk.values.set(photoKey, seed.disk.values.get(photoKey));

    expect(listIntegrityViolations(await restartApp(context))).toEqual([]);
  });
});
