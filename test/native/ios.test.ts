import fs from 'node:fs';
import path from 'node:path';
import { name as appName } from '../../app.json';
import { PROJECT_DIRECTORY } from '../../dev/node/projectFiles';
import { version } from '../../package.json';
import { readNormalizedText } from './readNormalizedText';

const infoPlist = readNormalizedText('ios/Waystamp/Info.plist');
const xcodeProject = readNormalizedText(
  'ios/Waystamp.xcodeproj/project.pbxproj',
);
const fontFileNames = fs
  .readdirSync(path.join(PROJECT_DIRECTORY, 'assets/fonts'))
  .filter(fileName => fileName.endsWith('.ttf'));

describe('Podfile', () => {
  it('links the handler of each permission that the app requests', () => {
    expect(readNormalizedText('ios/Podfile')).toContain(
      "setup_permissions(['Camera', 'LocationAccuracy', 'LocationWhenInUse'])",
    );
  });
});

describe('Info.plist', () => {
  it.each([
    'NSCameraUsageDescription',
    'NSLocationWhenInUseUsageDescription',
    'NSPhotoLibraryAddUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ])('has a non-empty %s', key => {
    expect(infoPlist).toMatch(new RegExp(`<key>${key}</key><string>[^<]+`));
  });

  it('defines the purpose key of the precise location request', () => {
    expect(infoPlist).toContain(
      '<key>NSLocationTemporaryUsageDescriptionDictionary</key><dict><key>StampPreciseLocation</key>',
    );
  });

  it('requests no background location', () => {
    expect(infoPlist).not.toContain('UIBackgroundModes');
  });

  it('lets each screen set the status bar style', () => {
    expect(infoPlist).toContain(
      '<key>UIViewControllerBasedStatusBarAppearance</key><true/>',
    );
  });

  it('names the scene delegate', () => {
    expect(infoPlist).toContain(
      '<key>UISceneDelegateClassName</key><string>$(PRODUCT_MODULE_NAME).SceneDelegate</string>',
    );
  });

  it.each([...fontFileNames, 'MaterialDesignIcons.ttf'])(
    'registers the font %s',
    fileName => {
      const fontList = infoPlist.match(
        /<key>UIAppFonts<\/key><array>(.*?)<\/array>/,
      )?.[1];

      expect(fontList).toContain(`<string>${fileName}</string>`);
    },
  );
});

describe('PrivacyInfo.xcprivacy', () => {
  it('declares the reason for the free space check', () => {
    expect(readNormalizedText('ios/Waystamp/PrivacyInfo.xcprivacy')).toContain(
      '<string>E174.1</string>',
    );
  });
});

describe('project.pbxproj', () => {
  it.each([...fontFileNames, 'BootSplash.storyboard', 'PrivacyInfo.xcprivacy'])(
    'copies %s into the main bundle',
    fileName => {
      expect(xcodeProject).toContain(`/* ${fileName} in Resources */,`);
    },
  );

  it('has the version of package.json in both configurations', () => {
    const matches = xcodeProject.matchAll(/MARKETING_VERSION = (.*?);/g);

    expect(Array.from(matches, match => match[1])).toEqual([version, version]);
  });
});

describe('AppDelegate.swift', () => {
  it('disables the HTTP cache', () => {
    expect(readNormalizedText('ios/Waystamp/AppDelegate.swift')).toContain(
      'URLCache.shared = URLCache(memoryCapacity: 0, diskCapacity: 0,',
    );
  });
});

describe('SceneDelegate.swift', () => {
  it('starts the component that app.json names', () => {
    expect(readNormalizedText('ios/Waystamp/SceneDelegate.swift')).toContain(
      `withModuleName: "${appName}"`,
    );
  });
});
