import { encodeUint32, encodeUtf8, readUint32 } from 'src/imaging/binaryString';

describe.each([
  [0, '\0\0\0\0'],
  [0x01020304, '\x01\x02\x03\x04'],
  [0xfffffffe, '\xff\xff\xff\xfe'],
])('the 32-bit value %p', (value, bytes) => {
  it('is encoded big-endian', () => {
    expect(encodeUint32(value)).toBe(bytes);
  });

  it('is read at an offset', () => {
    expect(readUint32(`ab${bytes}`, 2)).toBe(value);
  });
});

it('encodes text as one character for each UTF-8 byte', () => {
  expect(encodeUtf8('aé👷')).toBe('a\xc3\xa9\xf0\x9f\x91\xb7');
});
