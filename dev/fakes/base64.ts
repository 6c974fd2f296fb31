// Node's own module is native, as a phone's decoder is. The browser gets the npm package.
import { Buffer } from 'buffer';

export function encodeBase64(bytes: Uint8Array): string {
  return Buffer.from(bytes).toString('base64');
}

export function decodeBase64(base64: string): Uint8Array {
  return new Uint8Array(Buffer.from(base64, 'base64'));
}
