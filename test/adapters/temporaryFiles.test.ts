import { createFileSystem } from 'src/adapters/fileSystem';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  DocumentDirectoryPath: '/documents',
  readDir: jest.fn(),
  unlink: jest.fn(),
}));

const library = jest.requireMock('@dr.pogodin/react-native-fs');
const ANDROID_UUID = '3f2b8c1e-9d4a-4e6f-8a7b-0c1d2e3f4a5b';
const IOS_UUID = '3F2B8C1E-9D4A-4E6F-8A7B-0C1D2E3F4A5B';

function addDirectoryEntry(directory: string, name: string, isFile = true) {
  const entry = { name, path: `${directory}/${name}`, isFile: () => isFile };
  library.readDir.mockImplementation(async (path: string) =>
    path === directory ? [entry] : [],
  );
}

beforeEach(() => {
  jest.clearAllMocks();
  library.TemporaryDirectoryPath = '/tmp';
});

it.each([
  ['camera', 'VisionCamera_8817253.jpg'],
  ['picker', `rn_image_picker_lib_temp_${ANDROID_UUID}.webp`],
  ['resizer', `${ANDROID_UUID}.JPEG`],
  ['resizer', `${ANDROID_UUID}.PNG`],
  ['PDF writer', `printed-report-${ANDROID_UUID}4410.pdf`],
])("removes the Android %s's file %s once", async (_, name) => {
  library.TemporaryDirectoryPath = '/cache';
  addDirectoryEntry('/cache', name);

  await createFileSystem().removeTemporaryFiles();

  expect(library.unlink.mock.calls).toEqual([[`/cache/${name}`]]);
});

it.each([
  ['camera', '/tmp', `${IOS_UUID}.jpeg`],
  ['picker', '/tmp', `${IOS_UUID}.jpg`],
  ['picker', '/tmp', `${IOS_UUID}.gif`],
  ['resizer', '/cache', `${IOS_UUID}.png`],
  ['PDF writer', '/tmp', `printed-report-${IOS_UUID}.pdf`],
])("removes the iOS %s's file %s/%s", async (_, directory, name) => {
  addDirectoryEntry(directory, name);

  await createFileSystem().removeTemporaryFiles();

  expect(library.unlink.mock.calls).toEqual([[`${directory}/${name}`]]);
});

it.each([
  ['the WebView cache', '/cache', 'WebView', false],
  ['a directory with a matching name', '/cache', 'VisionCamera_data', false],
  ["another library's image", '/cache', 'icon.png', true],
  ['a UUID name that is not an image', '/tmp', `${IOS_UUID}.tmp`, true],
  ['a saved photo', '/documents', `${ANDROID_UUID}.jpg`, true],
])('keeps %s', async (_, directory, name, isFile) => {
  addDirectoryEntry(directory, name, isFile);

  await createFileSystem().removeTemporaryFiles();

  expect(library.unlink).not.toHaveBeenCalled();
});
