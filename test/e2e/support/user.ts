import type { FileChooser, Locator, Page } from '@playwright/test';

/** What a user does on the visible screen. Covered screens stay in the page, hidden. */
export interface User {
  findControl(name: string | RegExp): Locator;
  findText(text: string | RegExp): Locator;
  tapControl(name: string | RegExp): Promise<void>;
  typeText(label: string, text: string): Promise<void>;
  /** Presses the shutter and waits for the Photo screen. */
  takePhoto(): Promise<void>;
  chooseLogo(file: Parameters<FileChooser['setFiles']>[0]): Promise<void>;
}

export function createUser(page: Page): User {
  function findControl(name: string | RegExp): Locator {
    const roles = [
      'button',
      'checkbox',
      'menuitem',
      'radio',
      'searchbox',
      'switch',
      'textbox',
    ] as const;
    const locators = roles.map(role =>
      page.getByRole(role, { name, exact: true }),
    );
    return locators.reduce((combined, locator) => combined.or(locator)).first();
  }

  const tapControl: User['tapControl'] = name => findControl(name).click();

  return {
    findControl,
    findText: text => page.getByText(text).filter({ visible: true }).first(),
    tapControl,
    typeText: (label, text) => findControl(label).fill(text),
    async takePhoto() {
      await tapControl('Take photo');
      await findControl('Next photo').waitFor();
    },
    async chooseLogo(file) {
      const fileChooser = page.waitForEvent('filechooser');
      await tapControl(/^(Choose|Replace) logo$/);
      await (await fileChooser).setFiles(file);
    },
  };
}
