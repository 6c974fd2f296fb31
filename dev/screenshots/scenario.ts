import path from 'node:path';
import type { Page } from '@playwright/test';
import type { AppDriver, OpenOptions } from '../../test/e2e/support/appDriver';
import { test } from '../../test/e2e/support/index';
import { createUser, type User } from '../../test/e2e/support/user';
import { PROJECT_DIRECTORY } from '../node/projectFiles';

const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'output/screenshots');
const ANIMATION_DELAY_MS = 450;

const PHONES = {
  regular: {
    viewport: { width: 390, height: 844 },
    safeAreaInsets: { top: 47, bottom: 24 },
  },
  small: {
    viewport: { width: 320, height: 568 },
    safeAreaInsets: { top: 20, bottom: 0 },
  },
};

export interface ScenarioTools extends User {
  page: Page;
  app: AppDriver;
  /** Waits for `expectedText`, then saves the screen in the light and the dark theme. */
  captureState(stateName: string, expectedText?: string): Promise<void>;
}

interface ScenarioOptions extends OpenOptions {
  phone?: keyof typeof PHONES;
}

/** Its screenshots are named `<scenarioName>-<number>-<stateName>.png`. */
export function addScenario(
  scenarioName: string,
  { phone = 'regular', ...openOptions }: ScenarioOptions,
  runSteps: (tools: ScenarioTools) => Promise<void>,
): void {
  test(scenarioName, async ({ page, app }) => {
    const user = createUser(page);
    let stateCount = 0;

    async function captureState(
      stateName: string,
      expectedText?: string,
    ): Promise<void> {
      if (expectedText !== undefined) {
        await user.findText(expectedText).waitFor();
      }
      const firstPdfPage = page.getByTestId('pdf-page-1');
      const hasPdfPage = await firstPdfPage.isVisible();
      stateCount++;
      const fileName = `${scenarioName}-${String(stateCount).padStart(
        2,
        '0',
      )}-${stateName}.png`;
      for (const colorScheme of ['light', 'dark'] as const) {
        await page.emulateMedia({ colorScheme });
        await page.waitForTimeout(ANIMATION_DELAY_MS);
        if (hasPdfPage) {
          // The viewer reloads its document when the theme changes.
          await firstPdfPage.waitFor();
        }
        await page.screenshot({
          path: path.join(OUTPUT_DIRECTORY, colorScheme, fileName),
        });
      }
    }

    // A phone has no pointer to rest on a control.
    await page.addInitScript(() => {
      window.addEventListener(
        'pointerenter',
        event => event.stopPropagation(),
        true,
      );
    });
    await page.setViewportSize(PHONES[phone].viewport);
    await app.open({
      safeAreaInsets: PHONES[phone].safeAreaInsets,
      ...openOptions,
    });
    await runSteps({ ...user, page, app, captureState });
  });
}
