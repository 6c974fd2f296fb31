import { loadLogoSource } from 'src/operations/logo/storedLogo';
import { restampPhoto } from 'src/operations/photos/restampPhoto';
import { sharePhotos } from 'src/operations/photos/sharePhotos';
import { shareReport } from 'src/operations/reports/shareReport';
import { createFakeDisk } from '../../dev/fakes/disk';
import { createSeed, launchAppFromDisk } from '../support/seededApp';
import { getSharedFiles } from '../support/testContext';
import { listIntegrityViolations } from './support/storageChecks';

const MOVED_DIRECTORY = '/containers/2/documents';

describe('after the path of the document directory changes', () => {
  let seed;
  let context;

  const movePath = path => path.replace('/documents', MOVED_DIRECTORY);
  const readSeedFile = path => seed.disk.files.get(`/documents/${path}`);

  beforeAll(async () => {
    seed = await createSeed();
  });

  beforeEach(async () => {
    const { files, directories, values } = seed.disk;
    const disk = createFakeDisk({
      files: Array.from(files, ([path, bytes]) => [movePath(path), bytes]),
      directories: Array.from(directories, movePath),
      values,
    });
    context = await launchAppFromDisk(disk, {
      documentDirectory: MOVED_DIRECTORY,
    });
  });

  it('every record finds its files', () => {
    expect(listIntegrityViolations(context)).toEqual([]);
  });

  it('a re-stamp draws the same image from the original and the logo', async () => {
    const [photo] = seed.photos;

    await restampPhoto(context, photo.id);
    await sharePhotos(context, [photo.id]);

    expect(getSharedFiles(context)[0].bytes).toEqual(
      readSeedFile(photo.stampedUri),
    );
  });

  it('the logo source opens', async () => {
    const { pngBase64 } = await loadLogoSource(context);

    expect(pngBase64).toBe(
      Buffer.from(readSeedFile(seed.settings.logoSourceUri)).toString('base64'),
    );
  });

  it('the PDF is shared', async () => {
    await shareReport(context, 'report-1');

    expect(getSharedFiles(context)[0].bytes).toEqual(
      readSeedFile(seed.report.pdfUri),
    );
  });
});
