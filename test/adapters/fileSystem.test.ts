import * as nativeFileSystem from '@dr.pogodin/react-native-fs';
import type { FSInfoResultT, StatResultT } from '@dr.pogodin/react-native-fs';
import { createFileSystem } from 'src/adapters/fileSystem';
import { StorageFullError } from 'src/types';
import { createNativeError } from './support';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  DocumentDirectoryPath: '/documents',
  copyFile: jest.fn(async () => {}),
  exists: jest.fn(),
  getFSInfo: jest.fn(),
  mkdir: jest.fn(async () => {}),
  moveFile: jest.fn(async () => {}),
  read: jest.fn(),
  readFile: jest.fn(),
  stat: jest.fn(),
  unlink: jest.fn(),
  writeFile: jest.fn(async () => {}),
}));

const library = jest.mocked(nativeFileSystem);
const fileSystem = createFileSystem();

beforeEach(() => jest.clearAllMocks());

it('exposes the document and cache directories', () => {
  expect(fileSystem).toMatchObject({
    documentDirectory: '/documents',
    cacheDirectory: '/cache',
  });
});

it('resolves a path to a file URI', () => {
  expect(fileSystem.resolveDisplayUri('/a b.jpg')).toBe('file:///a%20b.jpg');
});

it('returns the size of a file', async () => {
  library.stat.mockResolvedValueOnce({ size: 4096 } as StatResultT);

  expect(await fileSystem.getSizeBytes('/a')).toBe(4096);
});

it('returns the free space of the internal storage', async () => {
  library.getFSInfo.mockResolvedValueOnce({
    freeSpace: 500,
    freeSpaceEx: 900,
  } as FSInfoResultT);

  expect(await fileSystem.getFreeBytes()).toBe(500);
});

it('reads a whole file as base64', async () => {
  await fileSystem.readBase64('/a');

  expect(library.readFile).toHaveBeenCalledWith('/a', 'base64');
});

it('reads the first bytes of a file as base64', async () => {
  await fileSystem.readBase64('/a', 12);

  expect(library.read).toHaveBeenCalledWith('/a', 12, 0, 'base64');
});

describe.each([
  {
    name: 'writeBase64',
    callAdapter: () => fileSystem.writeBase64('/a', 'QUJD'),
    nativeFunction: library.writeFile,
    expectedArguments: ['/a', 'QUJD', 'base64'],
  },
  {
    name: 'moveFile',
    callAdapter: () => fileSystem.moveFile('/a', '/b'),
    nativeFunction: library.moveFile,
    expectedArguments: ['/a', '/b'],
  },
  {
    name: 'copyFile',
    callAdapter: () => fileSystem.copyFile('/a', '/b'),
    nativeFunction: library.copyFile,
    expectedArguments: ['/a', '/b'],
  },
  {
    name: 'makeDirectory',
    callAdapter: () => fileSystem.makeDirectory('/a'),
    nativeFunction: library.mkdir,
    expectedArguments: ['/a', { NSURLIsExcludedFromBackupKey: true }],
  },
])('$name', ({ callAdapter, nativeFunction, expectedArguments }) => {
  it(`passes ${JSON.stringify(expectedArguments)}`, async () => {
    await callAdapter();

    expect(nativeFunction.mock.calls).toEqual([expectedArguments]);
  });

  it.each([
    ['RNFS', 'write failed: ENOSPC (No space left on device)'],
    [
      'ENOENT',
      "ENOENT: open failed: ENOSPC (No space left on device), open '/a'",
    ],
    ['NSCocoaErrorDomain:640', 'Nicht genügend Speicherplatz.'],
    ['NSPOSIXErrorDomain:28', 'No space left on device'],
  ])('rejects with StorageFullError for %s "%s"', async (code, message) => {
    nativeFunction.mockRejectedValueOnce(createNativeError(code, message));

    await expect(callAdapter()).rejects.toThrow(StorageFullError);
  });

  it('rethrows any other error', async () => {
    const error = createNativeError('ENOENT', 'no such file or directory');
    nativeFunction.mockRejectedValueOnce(error);

    await expect(callAdapter()).rejects.toBe(error);
  });
});

describe('removePath', () => {
  it('unlinks the path', async () => {
    await fileSystem.removePath('/a');

    expect(library.unlink).toHaveBeenCalledWith('/a');
  });

  it.each(['RNFS', 'ENOENT'])(
    'resolves for a missing path reported as %s',
    async code => {
      library.unlink.mockRejectedValueOnce(
        createNativeError(code, 'File does not exist'),
      );
      library.exists.mockResolvedValueOnce(false);

      await expect(fileSystem.removePath('/a')).resolves.toBeUndefined();
    },
  );

  it('rejects when the path remains', async () => {
    library.unlink.mockRejectedValueOnce(new Error('Permission denied'));
    library.exists.mockResolvedValueOnce(true);

    await expect(fileSystem.removePath('/a')).rejects.toThrow(
      'Permission denied',
    );
  });
});
