import type { FakeDisk } from '../../fakes/disk';
import type { SharedFile } from '../../fakes/share';

// An empty file fails to decode, and unlike a 404 it logs no console error.
const MISSING_FILE_BYTES = new Uint8Array();

const blobUrls = new WeakMap<Uint8Array, string>();
const urlRevoker = new FinalizationRegistry<string>(url =>
  URL.revokeObjectURL(url),
);

/** Returns the same URL for the same array, and revokes it when the array is garbage-collected. */
export function getBlobUrl(bytes: Uint8Array): string {
  let url = blobUrls.get(bytes);
  if (!url) {
    url = URL.createObjectURL(new Blob([bytes.slice()]));
    blobUrls.set(bytes, url);
    urlRevoker.register(bytes, url);
  }
  return url;
}

export function resolveDisplayUri(disk: FakeDisk, path: string): string {
  return getBlobUrl(disk.files.get(path) ?? MISSING_FILE_BYTES);
}

export function downloadFile({ name, bytes }: SharedFile): void {
  const link = document.createElement('a');
  link.href = getBlobUrl(bytes);
  link.download = name;
  link.click();
}
