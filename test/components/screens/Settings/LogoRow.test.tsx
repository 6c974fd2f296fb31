import { screen } from '@testing-library/react-native';
import {
  BLACK,
  createPng,
  drawWordmark,
  WHITE,
} from '../../../support/logoImages';
import { setLogo } from '../../../support/logos';
import { renderApp, tapControls } from '../../../support/renderApp';
import { createScreenContext } from '../../../support/screenContext';

it.each([
  [WHITE, 'light', '#0A0E1A'],
  [WHITE, 'dark', '#0A0E1A'],
  [BLACK, 'light', '#FFFFFF'],
  [BLACK, 'dark', '#FFFFFF'],
])(
  'shows a %s wordmark with no background, in the %s theme, on %s',
  async (logoColor, theme, expectedColor) => {
    const context = await createScreenContext({ theme });
    await setLogo(
      context,
      await createPng(400, 100, drawWordmark(0, 0, 400, 100, logoColor)),
      'none',
    );
    await renderApp(context);

    await tapControls('Settings');

    expect(screen.getByTestId('logo-tile')).toHaveStyle({
      backgroundColor: expectedColor,
    });
  },
);
