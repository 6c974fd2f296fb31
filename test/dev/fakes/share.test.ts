import { createFakeDisk } from '../../../dev/fakes/disk';
import { createFakeShare } from '../../../dev/fakes/share';

function createShareWithFile(path) {
  return createFakeShare(
    createFakeDisk({ files: [[path, new Uint8Array(1)]] }),
  );
}

describe.each([
  ['shareFiles', (share, path) => share.shareFiles([path], 'application/pdf')],
  ['savePdf', (share, path) => share.savePdf(path)],
])('%s', (_name, sendFile) => {
  it.each([
    ['/documents/a.pdf', 'only files in the cache directory'],
    ['/cache-2/a.pdf', 'only files in the cache directory'],
    ['/cache/50% #2?.pdf', 'The file name is invalid'],
  ])('rejects %s', async (path, expectedMessage) => {
    await expect(sendFile(createShareWithFile(path), path)).rejects.toThrow(
      expectedMessage,
    );
  });

  it('rejects an overlapping call', async () => {
    const share = createShareWithFile('/cache/a.pdf');

    const results = await Promise.allSettled([
      sendFile(share, '/cache/a.pdf'),
      sendFile(share, '/cache/a.pdf'),
    ]);

    expect(results.map(result => result.status)).toEqual([
      'fulfilled',
      'rejected',
    ]);
  });
});
