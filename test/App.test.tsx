import { screen } from '@testing-library/react-native';
import { createAppContext } from 'src/operations/appContext';
import { pauseNextCall } from './support/pausedCalls';
import {
  applyChange,
  getControl,
  queryHeading,
  renderApp,
  tapControls,
} from './support/renderApp';
import { generateTestReport } from './support/reports';
import { addPhoto, createScreenContext } from './support/screenContext';

let context;

beforeEach(async () => {
  context = await createScreenContext();
});

describe('the launch screen', () => {
  let hideLaunchScreen;
  let resumeCall;

  beforeEach(async () => {
    hideLaunchScreen = jest.spyOn(
      context.services.systemUi,
      'hideLaunchScreen',
    );
    resumeCall = pauseNextCall(
      context.services.permissions,
      'checkStatuses',
    ).resumeCall;
    await renderApp(context);
  });

  it('stays during the start-up work', () => {
    expect(screen.getByLabelText('Waystamp is starting')).toBeOnTheScreen();
    expect(hideLaunchScreen).not.toHaveBeenCalled();
  });

  it('is replaced by the Camera after the start-up work', async () => {
    await applyChange(resumeCall);

    expect(getControl('Take photo')).toBeOnTheScreen();
    expect(hideLaunchScreen).toHaveBeenCalledTimes(1);
  });
});

describe('the error boundary', () => {
  const renderError = new Error('PdfViewer failed to render');

  beforeEach(async () => {
    context.services.views.PdfViewer.mockImplementation(() => {
      throw renderError;
    });
    await generateTestReport(context, [await addPhoto(context)]);
    await renderApp(context);
    // React logs each error that a boundary catches.
    const logError = jest.spyOn(console, 'error').mockImplementation();
    await tapControls('Reports', /^Site A/);
    logError.mockRestore();
  });

  it('replaces a screen that fails to render', () => {
    expect(queryHeading('Something went wrong')).toBeOnTheScreen();
  });

  it('logs the error', () => {
    expect(context.services.logger.entries).toEqual([
      { message: 'A screen failed to render', error: renderError },
    ]);
  });

  it('leads back to a working Camera', async () => {
    await tapControls('Back to camera');

    expect(getControl('Take photo')).toBeEnabled();
  });
});

it.each([
  ['photo', 'Gallery'],
  ['report', 'Reports'],
])('mentions an unreadable %s record in %s', async (recordType, screenName) => {
  context.services.keyValueStorage.setString(`${recordType}:damaged`, '{');
  await renderApp(createAppContext(context.services));

  await tapControls(screenName);

  expect(
    screen.getByText(`1 ${recordType} can’t be opened`, { exact: false }),
  ).toBeOnTheScreen();
});

it('says in Settings that a build without a geocoder has no addresses', async () => {
  await renderApp(await createScreenContext({}, { geocoder: null }));

  await tapControls('Settings');

  expect(
    screen.getByText(/^Street addresses are not set up in this build/),
  ).toBeOnTheScreen();
});
