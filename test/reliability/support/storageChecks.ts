import { resolvePath } from 'src/operations/files/paths';
import { listFilePaths } from '../../support/disk';

const FILE_TRAILERS = {
  jpg: '\xff\xd9',
  png: 'IEND\xae\x42\x60\x82',
  pdf: '%%EOF',
};

function listReferencedPaths({ stores }) {
  const { logoUri, logoSourceUri } = stores.settings.get();
  return [
    logoUri,
    logoSourceUri,
    ...stores.photos
      .getAll()
      .flatMap(photo => [
        photo.originalUri,
        photo.stampedUri,
        photo.thumbnailUri,
        photo.logoUri,
      ]),
    ...stores.reports.getAll().map(report => report.pdfUri),
  ].filter(path => path !== null);
}

function isFileComplete(context, path) {
  const bytes = context.services.disk.files.get(resolvePath(context, path));
  return Buffer.from(bytes ?? [])
    .toString('latin1')
    .trimEnd()
    .endsWith(FILE_TRAILERS[path.split('.').pop()]);
}

/** Returns the paths in records whose file is missing or partial. */
export function listBrokenReferences(context) {
  return listReferencedPaths(context).filter(
    path => !isFileComplete(context, path),
  );
}

/** Returns the files in any directory, temporary ones included, that no record refers to. */
export function listUnreferencedFiles(context) {
  const referencedPaths = listReferencedPaths(context).map(path =>
    resolvePath(context, path),
  );
  return listFilePaths(context).filter(path => !referencedPaths.includes(path));
}

export function listJournalKeys({ services }) {
  return services.keyValueStorage
    .getAllKeys()
    .filter(key => key.startsWith('journal:'));
}

/** Returns the ids of the reports that have the state `generating` or a job. */
export function listGeneratingReportIds({ stores }) {
  const jobs = stores.reportJobs.getState();
  return [
    ...stores.reports
      .getAll()
      .filter(report => report.state === 'generating')
      .map(report => report.id),
    ...Object.keys(jobs).filter(reportId => jobs[reportId]),
  ];
}

export function listIntegrityViolations(context) {
  return [
    ...listBrokenReferences(context).map(path => `broken reference ${path}`),
    ...listUnreferencedFiles(context).map(path => `unreferenced file ${path}`),
    ...listJournalKeys(context).map(key => `open transaction ${key}`),
    ...listGeneratingReportIds(context).map(id => `generating report ${id}`),
  ];
}
