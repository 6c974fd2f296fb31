import { resolvePendingAddresses } from 'src/operations/address/resolvePendingAddresses';
import { removeLogo } from 'src/operations/logo/storedLogo';
import { capturePhoto } from 'src/operations/photos/capturePhoto';
import { deletePhotos } from 'src/operations/photos/deletePhotos';
import { restampPhoto } from 'src/operations/photos/restampPhoto';
import { sharePhotos } from 'src/operations/photos/sharePhotos';
import { saveNote } from 'src/operations/photos/saveNote';
import { deleteReport } from 'src/operations/reports/deleteReport';
import { createLogoPng } from '../../support/logoImages';
import { setLogo } from '../../support/logos';
import { generateTestReport } from '../../support/reports';

export function resolveAddressesOnline(context) {
  context.services.connectivity.setConnected(true);
  return resolvePendingAddresses(context);
}

/** Each `run` takes a context and the result of `createSeed`. */
export const OPERATIONS = [
  { name: 'capture', run: context => capturePhoto(context) },
  {
    name: 're-stamp',
    run: (context, { photos }) => restampPhoto(context, photos[0].id),
  },
  {
    name: 'note saving',
    run: (context, { photos }) => saveNote(context, photos[0].id, 'Crack'),
  },
  { name: 'address arrival', run: resolveAddressesOnline },
  {
    name: 'photo sharing',
    run: (context, { report }) => sharePhotos(context, report.photoIds),
  },
  {
    name: 'photo deletion',
    isPhotoDeletion: true,
    run: (context, { report }) => deletePhotos(context, report.photoIds),
  },
  {
    name: 'logo change',
    run: async context =>
      setLogo(context, await createLogoPng('#15803D'), 'none'),
  },
  { name: 'logo removal', run: context => removeLogo(context) },
  {
    name: 'report generation',
    run: (context, { photos }) =>
      generateTestReport(context, photos, { id: 'report-2' }),
  },
  {
    name: 'report regeneration after a note edit',
    run(context, { photos }) {
      saveNote(context, photos[0].id, 'Crack');
      return generateTestReport(context, photos);
    },
  },
  {
    name: 'report deletion',
    run: (context, { report }) => deleteReport(context, report.id),
  },
];
