import { decodeFileUri, encodeFileUri } from 'src/adapters/fileUri';

describe.each([
  ['/cache/a.jpg', 'file:///cache/a.jpg'],
  ['/cache/Site A.pdf', 'file:///cache/Site%20A.pdf'],
  ['/cache/現場.pdf', 'file:///cache/%E7%8F%BE%E5%A0%B4.pdf'],
  ['/cache/[A+B] #5%.pdf', 'file:///cache/%5BA%2BB%5D%20%235%25.pdf'],
])('%s', (path, uri) => {
  it('is encoded as a URI', () => {
    expect(encodeFileUri(path)).toBe(uri);
  });

  it('is decoded from its URI', () => {
    expect(decodeFileUri(uri)).toBe(path);
  });
});
