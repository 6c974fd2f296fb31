import { Appearance } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import { createSystemUi } from 'src/adapters/systemUi';

jest.mock('react-native-bootsplash', () => ({ hide: jest.fn() }));

it('fades the launch screen out', async () => {
  await createSystemUi().hideLaunchScreen();

  expect(BootSplash.hide).toHaveBeenCalledWith({ fade: true });
});

it.each([
  ['system', 'unspecified'],
  ['light', 'light'],
  ['dark', 'dark'],
] as const)(
  'applies the theme %s as the colour scheme %s',
  (theme, expected) => {
    const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

    createSystemUi().setTheme(theme);

    expect(setColorScheme).toHaveBeenLastCalledWith(expected);
  },
);
