// A binary string holds one byte in each character. Hermes has no JIT, but its atob, btoa and
// indexOf are native, so a large file in this form is handled without a JavaScript loop.

export function readUint16(bytes: string, offset: number): number {
  return bytes.charCodeAt(offset) * 0x100 + bytes.charCodeAt(offset + 1);
}

export function readUint32(bytes: string, offset: number): number {
  return readUint16(bytes, offset) * 0x10000 + readUint16(bytes, offset + 2);
}

export function encodeUint16(value: number): string {
  return String.fromCharCode(Math.floor(value / 0x100), value % 0x100);
}

export function encodeUint32(value: number): string {
  return (
    encodeUint16(Math.floor(value / 0x10000)) + encodeUint16(value % 0x10000)
  );
}

export function encodeUtf8(text: string): string {
  return String.fromCharCode(...new TextEncoder().encode(text));
}
