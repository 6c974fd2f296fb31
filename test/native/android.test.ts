import { name as appName } from '../../app.json';
import { readNormalizedText } from './readNormalizedText';

const manifest = readNormalizedText('android/app/src/main/AndroidManifest.xml');
const buildScript = readNormalizedText('android/app/build.gradle');

describe('AndroidManifest.xml', () => {
  it('requests only the camera, location and network permissions', () => {
    const matches = manifest.matchAll(/"android\.permission\.(\w+)" \/>/g);

    expect(Array.from(matches, match => match[1]).sort()).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'ACCESS_NETWORK_STATE',
      'CAMERA',
      'INTERNET',
    ]);
  });

  it.each([
    'ACCESS_WIFI_STATE',
    'DOWNLOAD_WITHOUT_NOTIFICATION',
    'READ_EXTERNAL_STORAGE',
    'WAKE_LOCK',
    'WRITE_EXTERNAL_STORAGE',
  ])('removes the %s permission that a library declares', permission => {
    expect(manifest).toContain(
      `"android.permission.${permission}" tools:node="remove"`,
    );
  });

  it.each(['camera', 'camera.autofocus', 'location', 'location.gps'])(
    'does not require the %s feature',
    feature => {
      expect(manifest).toContain(
        `"android.hardware.${feature}" android:required="false"`,
      );
    },
  );

  it('disables backup', () => {
    expect(manifest).toContain('android:allowBackup="false"');
  });

  it('applies the data extraction rules', () => {
    expect(manifest).toContain(
      'android:dataExtractionRules="@xml/data_extraction_rules"',
    );
  });
});

describe('data_extraction_rules.xml', () => {
  it.each(['cloud-backup', 'device-transfer'])(
    'excludes the files directory from %s',
    tagName => {
      const rules = readNormalizedText(
        'android/app/src/main/res/xml/data_extraction_rules.xml',
      );

      const section = rules.match(`<${tagName}>(.*)</${tagName}>`)?.[1];

      expect(section).toContain('<exclude domain="file" path="." />');
    },
  );
});

describe('build.gradle', () => {
  it('signs a release with the release key', () => {
    expect(buildScript).toContain(
      'release { signingConfig signingConfigs.release',
    );
  });

  it('copies the fonts to the fonts directory of the assets', () => {
    expect(buildScript).toContain(
      'from file("../../assets/fonts") into new File(fontAssetsDirectory, "fonts")',
    );
  });
});

describe('MainActivity.kt', () => {
  it('starts the component that app.json names', () => {
    const source = readNormalizedText(
      'android/app/src/main/java/app/waystamp/MainActivity.kt',
    );

    expect(source).toContain(`getMainComponentName(): String = "${appName}"`);
  });
});
