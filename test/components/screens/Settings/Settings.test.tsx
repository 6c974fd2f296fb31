import { screen } from '@testing-library/react-native';
import { createLogoPng } from '../../../support/logoImages';
import {
  getControl,
  getInput,
  pressHardwareBack,
  queryHeading,
  renderApp,
  tapControls,
  typeText,
} from '../../../support/renderApp';
import { createScreenContext } from '../../../support/screenContext';
import { getOverlayLines } from '../../../support/screenQueries';

let context;

function getSettings() {
  return context.stores.settings.get();
}

beforeEach(async () => {
  context = await createScreenContext();
  await renderApp(context);
  await tapControls('Settings');
});

describe.each([
  ['Inspector name', 'inspectorName', 60],
  ['Company', 'companyName', 80],
])('%s', (label, fieldName, maxLength) => {
  it(`is saved trimmed, with up to ${maxLength} characters`, async () => {
    await typeText(label, `  ${'a'.repeat(maxLength)} `);

    await tapControls('Save');

    expect(getSettings()[fieldName]).toBe('a'.repeat(maxLength));
  });

  it('is refused with one character more', async () => {
    await typeText(label, 'a'.repeat(maxLength + 1));

    await tapControls('Save');

    expect(
      screen.getByText(`Use ${maxLength} characters or fewer.`),
    ).toBeOnTheScreen();
    expect(getSettings()[fieldName]).toBe('');
  });
});

it.each([
  ['Date and time', { showDateTime: false }],
  ['Coordinates', { showCoords: false }],
  ['Address', { showAddress: false }],
  ['Altitude', { showAltitude: false }],
  ['Inspector', { showInspector: false }],
  ['Company', { showCompany: false }],
  ['Logo', { showLogo: false }],
  ['Note', { showNote: false }],
  ['DMS', { coordFormat: 'dms' }],
  ['12-hour', { clock: '12h' }],
  ['Letter', { paperSize: 'letter' }],
  ['Dark', { theme: 'dark' }],
])('saves a tap on "%s" as %j', async (controlName, expectedChange) => {
  const previousSettings = getSettings();

  await tapControls(controlName, 'Save');

  expect(getSettings()).toEqual({ ...previousSettings, ...expectedChange });
});

it('previews unsaved edits in the stamp', async () => {
  await typeText('Company', 'Northspan');
  await tapControls('12-hour');

  expect(getOverlayLines()).toEqual(
    expect.arrayContaining([
      '2027-01-08 02:03:22 PM -05:00',
      expect.stringContaining('Northspan'),
    ]),
  );
});

it('says so when saving fails', async () => {
  await typeText('Company', 'Northspan');
  context.services.disk.freeBytes = 0;

  await tapControls('Save');

  expect(
    screen.getByText('Your settings couldn’t be saved. Try again.'),
  ).toBeOnTheScreen();
});

it('keeps the form open when saving fails', async () => {
  await typeText('Company', 'Northspan');
  context.services.disk.freeBytes = 0;

  await tapControls('Save');

  expect(getInput('Company')).toHaveDisplayValue('Northspan');
});

it('says that removing the app removes the data', () => {
  expect(
    screen.getByText(/Removing the app removes your photos and reports/),
  ).toBeOnTheScreen();
});

it('leaves without a question when nothing changed', async () => {
  await tapControls('Back');

  expect(getControl('Take photo')).toBeOnTheScreen();
});

describe('with unsaved changes', () => {
  beforeEach(() => typeText('Company', 'Northspan'));

  it('returns to the Camera on Save', async () => {
    await tapControls('Save');

    expect(getControl('Take photo')).toBeOnTheScreen();
  });

  it('asks before the hardware back button leaves', async () => {
    await pressHardwareBack();

    expect(queryHeading('Discard changes?')).toBeOnTheScreen();
  });

  it('keeps them on "Keep editing"', async () => {
    await tapControls('Back', 'Keep editing');

    expect(getInput('Company')).toHaveDisplayValue('Northspan');
  });

  it('leaves without them on Discard', async () => {
    await tapControls('Back', 'Discard', 'Settings');

    expect(getInput('Company')).toHaveDisplayValue('');
  });

  it('saves a logo at once, without them', async () => {
    const logoPng = await createLogoPng();
    context.services.imagePicker.chooseFile = async () => logoPng;

    await tapControls('Company logo', 'Choose logo', 'Use this logo');

    expect(getSettings()).toMatchObject({
      companyName: '',
      logoUri: expect.any(String),
    });
  });

  it('keeps them in the form when a logo is saved', async () => {
    const logoPng = await createLogoPng();
    context.services.imagePicker.chooseFile = async () => logoPng;

    await tapControls('Company logo', 'Choose logo', 'Use this logo');

    expect(getInput('Company')).toHaveDisplayValue('Northspan');
  });

  it('keeps a new logo when the form is saved after it', async () => {
    const logoPng = await createLogoPng();
    context.services.imagePicker.chooseFile = async () => logoPng;

    await tapControls('Company logo', 'Choose logo', 'Use this logo', 'Save');

    expect(getSettings()).toMatchObject({
      companyName: 'Northspan',
      logoUri: expect.any(String),
    });
  });
});
