import { screen } from '@testing-library/react-native';
import { readStoredFile } from '../support/disk';
import {
  getControl,
  queryHeading,
  renderApp,
  tapControls,
} from '../support/renderApp';
import { generateTestReport } from '../support/reports';
import { addPhotos, createScreenContext } from '../support/screenContext';

let context;

beforeEach(async () => {
  context = await createScreenContext();
});

describe('after a photo of a report is deleted', () => {
  beforeEach(async () => {
    await generateTestReport(
      context,
      await addPhotos(context, ['Loose tile', 'Rusty beam']),
    );
    await renderApp(context);
    await tapControls('Gallery', /Loose tile/, 'Delete photo', 'Delete');
    await tapControls('Back', 'Reports');
  });

  it('flags the report for regeneration', () => {
    expect(screen.getByText('Needs regenerating')).toBeOnTheScreen();
  });

  it('omits the photo from the regenerated report', async () => {
    await tapControls('Options for Site A', 'Regenerate');

    const { lastHtml } = context.services.pdfWriter;
    expect(lastHtml.match(/Loose tile|Rusty beam/g)).toEqual(['Rusty beam']);
  });

  it('clears the flag when the report is regenerated', async () => {
    await tapControls('Options for Site A', 'Regenerate');

    expect(screen.queryByText('Needs regenerating')).toBeNull();
  });
});

describe('the empty Gallery', () => {
  beforeEach(async () => {
    await renderApp(context);
    await tapControls('Gallery');
  });

  it('says "No photos yet"', () => {
    expect(queryHeading('No photos yet')).toBeOnTheScreen();
  });

  it('has a button that opens the Camera', async () => {
    await tapControls('Open camera');

    expect(getControl('Take photo')).toBeEnabled();
  });
});

describe('the Theme setting', () => {
  beforeEach(() => renderApp(context));

  it.each([
    ['Light', '#111827'],
    ['Dark', '#FAFAFA'],
  ])(
    'set to %s gives the Gallery the text colour %s',
    async (themeName, expectedColor) => {
      await tapControls('Settings', themeName, 'Save', 'Gallery');

      expect(queryHeading('Gallery')).toHaveStyle({ color: expectedColor });
    },
  );

  it('does not change a stamp', async () => {
    await tapControls('Take photo', 'Next photo');

    await tapControls('Settings', 'Dark', 'Save', 'Take photo');

    const [lightBytes, darkBytes] = context.stores.photos
      .getAll()
      .map(photo => readStoredFile(context, photo.stampedUri));
    expect(darkBytes).toEqual(lightBytes);
  });
});
