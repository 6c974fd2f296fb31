import { isDeepStrictEqual } from 'node:util';
import { resolvePath } from 'src/operations/files/paths';
import { createSeed } from '../support/seededApp';
import {
  collectOutcomes,
  findViolations,
  FULL_DISK,
  KILLED_PROCESS,
  TRANSIENT_ERROR,
  UNIDENTIFIED_FULL_DISK,
} from './support/faults';
import { OPERATIONS } from './support/operations';
import {
  listBrokenReferences,
  listGeneratingReportIds,
  listJournalKeys,
  listUnreferencedFiles,
} from './support/storageChecks';

const FAULTS = [
  FULL_DISK,
  UNIDENTIFIED_FULL_DISK,
  TRANSIENT_ERROR,
  KILLED_PROCESS,
];

let seed;

beforeAll(async () => {
  seed = await createSeed();
});

function listLostPhotoIds({ shownPhotos, restartedApp }) {
  return [...seed.photos, ...shownPhotos]
    .map(photo => photo.id)
    .filter(photoId => !restartedApp.stores.photos.get(photoId));
}

function listLostEdits({ shownPhotos, restartedApp }) {
  return shownPhotos.flatMap(photo => {
    const storedPhoto = restartedApp.stores.photos.get(photo.id);
    return ['note', 'address', 'stampedUri'].filter(
      fieldName => storedPhoto?.[fieldName] !== photo[fieldName],
    );
  });
}

/** The camera gives every photo the same bytes. */
function listChangedOriginals({ restartedApp }) {
  const readOriginal = (disk, photo) =>
    disk.files.get(resolvePath(restartedApp, photo.originalUri));
  const frame = readOriginal(seed.disk, seed.photos[0]);
  return restartedApp.stores.photos
    .getAll()
    .filter(
      photo =>
        !isDeepStrictEqual(
          readOriginal(restartedApp.services.disk, photo),
          frame,
        ),
    );
}

/** The seed's PDF shows both photos without a note or an address. */
function listChangedPhotoIdsOfReadyReport({ restartedApp: { stores } }) {
  const report = stores.reports.get(seed.report.id);
  if (report?.state !== 'ready' || report.pdfUri !== seed.report.pdfUri) {
    return [];
  }
  return seed.report.photoIds.filter(photoId => {
    const photo = stores.photos.get(photoId);
    return photo?.note !== '' || photo.address !== null;
  });
}

function listReportsWithLostPdf({ restartedApp }) {
  return restartedApp.stores.reports
    .getMany([seed.report.id])
    .filter(report => report.pdfUri === null);
}

describe.each(OPERATIONS)('$name', operation => {
  describe.each(FAULTS)('with $name at each change', fault => {
    let outcomes;

    beforeAll(async () => {
      outcomes = await collectOutcomes(seed, operation.run, fault);
    });

    if (!operation.isPhotoDeletion) {
      it('loses no photo that was shown as saved', () => {
        expect(findViolations(outcomes, listLostPhotoIds)).toEqual([]);
      });

      it('loses no note, address or stamp that was shown', () => {
        expect(findViolations(outcomes, listLostEdits)).toEqual([]);
      });
    }

    it.each([
      ['changes no original', listChangedOriginals],
      ['leaves no outdated report ready', listChangedPhotoIdsOfReadyReport],
      ['keeps a PDF for the report that had one', listReportsWithLostPdf],
    ])('%s', (_title, listViolations) => {
      expect(findViolations(outcomes, listViolations)).toEqual([]);
    });

    it.each([
      ['no record points at a missing or partial file', listBrokenReferences],
      ['no report is generating', listGeneratingReportIds],
      ['no temporary or unreferenced file is left', listUnreferencedFiles],
      ['the journal is empty', listJournalKeys],
    ])('after a restart, %s', (_title, listViolations) => {
      expect(
        findViolations(outcomes, outcome =>
          listViolations(outcome.restartedApp),
        ),
      ).toEqual([]);
    });

    if (!fault.isFatal) {
      it.each([
        ['no record points at a missing or partial file', listBrokenReferences],
        ['no report is generating', listGeneratingReportIds],
      ])('in the running app, %s', (_title, listViolations) => {
        expect(
          findViolations(outcomes, outcome =>
            listViolations(outcome.runningApp),
          ),
        ).toEqual([]);
      });
    }
  });
});
