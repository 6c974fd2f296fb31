import {
  getControl,
  queryHeading,
  renderApp,
  tapControls,
} from '../../../support/renderApp';
import {
  createScreenContext,
  setPhotoCopies,
} from '../../../support/screenContext';
import { getReportRowLabels } from '../../../support/screenQueries';

async function openPicker(photoCount) {
  const context = await createScreenContext();
  await setPhotoCopies(context, photoCount);
  await renderApp(context);
  await tapControls('Reports', 'New report');
}

it('leads to the Camera when there are no photos', async () => {
  await openPicker(0);

  await tapControls('Open camera');

  expect(getControl('Take photo')).toBeEnabled();
});

it('disables its button until a photo is selected', async () => {
  await openPicker(1);

  expect(getControl('Add photos')).toBeDisabled();
});

it('says so when the report already has every photo', async () => {
  await openPicker(1);

  await tapControls(/^Photo at/, 'Add 1 photo', 'Add photos');

  expect(queryHeading('Nothing left to add')).toBeOnTheScreen();
});

it('adds a photo again after it was removed', async () => {
  await openPicker(1);
  await tapControls(/^Photo at/, 'Add 1 photo', 'Remove photo 1');

  await tapControls('Add photos', /^Photo at/, 'Add 1 photo');

  expect(getReportRowLabels()).toEqual(['Photo 1: No note']);
});

it('counts the report’s photos towards the limit of 100', async () => {
  await openPicker(101);
  await tapControls(/^Photo at/, 'Add 1 photo', 'Add photos');

  await tapControls('Select day: Today');

  expect(getControl('Add 100 photos')).toBeDisabled();
});
