import { screen } from '@testing-library/react-native';
import { listFilePaths } from '../../../support/disk';
import {
  createLogoPng,
  createPng,
  drawWordmark,
} from '../../../support/logoImages';
import { setLogo } from '../../../support/logos';
import { pauseNextCall } from '../../../support/pausedCalls';
import {
  getControl,
  queryControl,
  renderApp,
  tapControls,
} from '../../../support/renderApp';
import { createScreenContext } from '../../../support/screenContext';

let context;

async function openEditor() {
  await renderApp(context);
  await tapControls('Settings', 'Company logo');
}

function chooseLogo(bytes) {
  context.services.imagePicker.chooseFile = async () => bytes;
  return tapControls(/^(Choose|Replace) logo$/);
}

function getPreviewUri() {
  return screen.getAllByTestId('stamp-logo')[0].props.source.uri;
}

function getStoredState() {
  return {
    settings: context.stores.settings.get(),
    paths: listFilePaths(context),
  };
}

beforeEach(async () => {
  context = await createScreenContext();
});

describe('without a logo', () => {
  beforeEach(openEditor);

  it('has no Remove button', () => {
    expect(queryControl('Remove logo')).toBeNull();
  });

  it('shows that a chosen file is being processed', async () => {
    pauseNextCall(context.services.graphics, 'loadImageData');

    await chooseLogo(await createLogoPng());

    expect(screen.getByText('Preparing your logo…')).toBeOnTheScreen();
  });

  it.each([
    [125, 1],
    [130, 0],
  ])(
    'gives a %i px logo %i warning(s) about blur',
    async (width, expectedCount) => {
      await chooseLogo(
        await createPng(width, 40, drawWordmark(0, 0, width, 40)),
      );

      expect(screen.queryAllByText(/may look blurry/)).toHaveLength(
        expectedCount,
      );
    },
  );
});

describe('with a saved logo', () => {
  let savedState;
  let savedPreviewUri;

  beforeEach(async () => {
    await setLogo(context, await createLogoPng());
    await openEditor();
    savedState = getStoredState();
    savedPreviewUri = getPreviewUri();
  });

  it.each([
    [
      'a GIF',
      new TextEncoder().encode('GIF89a'.padEnd(64)),
      /isn’t a PNG or JPEG/,
    ],
    ['an empty file', new Uint8Array(0), /^This file is empty/],
  ])('refuses %s and keeps the logo', async (_file, bytes, expectedMessage) => {
    await chooseLogo(bytes);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(getPreviewUri()).toBe(savedPreviewUri);
    expect(getStoredState()).toEqual(savedState);
  });

  it('keeps the logo when the picker is cancelled', async () => {
    await chooseLogo(null);

    expect(getPreviewUri()).toBe(savedPreviewUri);
  });

  it('clears a refusal when another file is accepted', async () => {
    await chooseLogo(new Uint8Array(0));

    await chooseLogo(await createLogoPng('#1D4ED8'));

    expect(screen.queryByText(/^This file is empty/)).toBeNull();
  });

  it('changes nothing and leaves no file when a replacement is discarded', async () => {
    await chooseLogo(await createLogoPng('#1D4ED8'));

    await tapControls('Dark', 'Back', 'Discard');

    expect(getStoredState()).toEqual(savedState);
  });

  it('previews a background', async () => {
    await tapControls('Dark');

    expect(getPreviewUri()).not.toBe(savedPreviewUri);
  });

  it('reads no file to preview a background', async () => {
    const loadImageData = jest.spyOn(
      context.services.graphics,
      'loadImageData',
    );

    await tapControls('Dark');

    expect(loadImageData).not.toHaveBeenCalled();
  });

  it('opens again with the saved background', async () => {
    await tapControls('Dark', 'Use this logo', 'Company logo');

    expect(getControl('Dark')).toBeChecked();
  });

  it('removes the logo after confirmation', async () => {
    await tapControls('Remove logo', 'Remove');

    expect(getStoredState()).toMatchObject({
      settings: { logoUri: null },
      paths: [],
    });
  });

  it('keeps the logo when the removal is cancelled', async () => {
    await tapControls('Remove logo', 'Cancel');

    expect(getStoredState()).toEqual(savedState);
  });
});
