import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { expect, test } from './support';
import { visitEveryScreen } from './support/visitEveryScreen';

const MIN_TOUCH_TARGET = 48;
const MAX_DARK_BRIGHTNESS = 64;
// react-native-web gives every pressable view a tabindex, whether or not it has a role.
const CONTROL_SELECTOR =
  '[tabindex], button, input, textarea, [role=button], [role=checkbox]';
// Photos and PDF pages keep their own colours in every theme.
const HIDE_IMAGES_CSS =
  'img, [role=img][aria-label^="Page "], [style*="background-image"] { visibility: hidden; }';

interface Control {
  role: string;
  name: string;
  width: number;
  height: number;
}

function readControls(page: Page): Promise<Control[]> {
  return page
    .locator(CONTROL_SELECTOR)
    .filter({ visible: true })
    .evaluateAll((elements: HTMLElement[]) =>
      elements.map(element => ({
        role:
          element.role ?? (element.matches('input, textarea') ? 'textbox' : ''),
        // An icon is a private-use character, which does not name a control.
        name:
          element.ariaLabel ??
          element.innerText.replace(/\p{Private_Use}/gu, '').trim(),
        width: element.offsetWidth,
        height: element.offsetHeight,
      })),
    );
}

/** Returns the median grey level of the screen, from 0 to 255. */
async function readBrightness(page: Page): Promise<number> {
  const screenshot = await page.screenshot({ style: HIDE_IMAGES_CSS });
  const levels = await sharp(screenshot).greyscale().raw().toBuffer();
  return levels.sort()[levels.length / 2];
}

test('gives every control a role and a name', async ({ app, page }) => {
  await visitEveryScreen({ app, page }, {}, async screenName => {
    const controls = await readControls(page);

    expect(controls, screenName).not.toEqual([]);
    expect
      .soft(
        controls.filter(({ role, name }) => role === '' || name === ''),
        screenName,
      )
      .toEqual([]);
  });
});

test('gives every control a touch target of 48 × 48, on a 320-point screen', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });

  await visitEveryScreen({ app, page }, {}, async screenName => {
    const controls = await readControls(page);

    expect
      .soft(
        controls.filter(
          ({ width, height }) => Math.min(width, height) < MIN_TOUCH_TARGET,
        ),
        screenName,
      )
      .toEqual([]);
  });
});

test('renders every screen dark when Theme is Dark on a light system', async ({
  app,
  page,
}) => {
  await page.emulateMedia({ colorScheme: 'light' });

  await visitEveryScreen({ app, page }, { theme: 'dark' }, async screenName => {
    expect
      .soft(await readBrightness(page), screenName)
      .toBeLessThan(MAX_DARK_BRIGHTNESS);
  });
});
