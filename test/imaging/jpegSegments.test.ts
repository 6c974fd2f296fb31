import fc from 'fast-check';
import {
  extractIccSegments,
  hasEncoderIccProfile,
  insertJpegMetadata,
  readJpegSegments,
} from 'src/imaging/jpegSegments';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 2000 };
const START = '\xff\xd8';
const JFIF = '\xff\xe0\0\x06JFIF';
const ICC = '\xff\xe2\0\x10ICC_PROFILE\0\x01\x01';
const MULTI_PICTURE = '\xff\xe2\0\x06MPF\0';
const SCAN = '\xff\xda\0\x02';

const byteArbitrary = fc.nat(255).map(value => String.fromCharCode(value));
// Uniform bytes would almost never form a segment.
const bytesArbitrary = fc
  .array(
    fc.oneof(
      byteArbitrary,
      fc.constantFrom('\xff', '\0', '\0\x02', JFIF, ICC, SCAN),
    ),
    { maxLength: 60, size: 'max' },
  )
  .map(parts => parts.join(''));

describe('readJpegSegments', () => {
  it('gives the marker and the range of each segment', () => {
    expect(readJpegSegments(START + JFIF + SCAN)).toEqual([
      { marker: 0xe0, start: 2, end: 10 },
      { marker: 0xda, start: 10, end: 14 },
    ]);
  });

  it.each([
    ['stops after the scan header', SCAN + JFIF, [0xda]],
    ['skips fill bytes', `\xff\xff${JFIF}`, [0xe0]],
    ['skips stray bytes', `${JFIF}\0\0${SCAN}`, [0xe0, 0xda]],
    ['stops at a cut segment', JFIF + ICC.slice(0, -1), [0xe0]],
    ['stops at a length of 0', `\xff\xe1\0\0${SCAN}`, []],
    ['ignores markers inside a segment', `\xff\xe1\0\x06${SCAN}`, [0xe1]],
  ])('%s', (_description, bytes, expected) => {
    expect(readJpegSegments(START + bytes).map(({ marker }) => marker)).toEqual(
      expected,
    );
  });

  it('returns ascending ranges within any input', () => {
    fc.assert(
      fc.property(bytesArbitrary, bytes => {
        const offsets = [
          ...readJpegSegments(bytes).flatMap(({ start, end }) => [start, end]),
          bytes.length,
        ];

        expect(offsets).toEqual(
          [...offsets].sort((first, second) => first - second),
        );
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('ICC profiles', () => {
  it('extracts every profile segment and no other APP2 segment', () => {
    expect(extractIccSegments(START + ICC + MULTI_PICTURE + ICC + SCAN)).toBe(
      ICC + ICC,
    );
  });

  it.each([
    [true, JFIF + ICC],
    [false, JFIF],
  ])('detects the profile of an encoder: %p', (expected, segments) => {
    expect(hasEncoderIccProfile(btoa(START + segments + SCAN))).toBe(expected);
  });
});

describe('insertJpegMetadata', () => {
  it.each([
    ['ab', '\xff\xe1\0\x04ab'],
    ['abc', '\xff\xe1\0\x07abc\0\0'],
    ['abcd', '\xff\xe1\0\x07abcd\0'],
  ])('pads the payload %s inside its segment', (payload, expected) => {
    const base64 = insertJpegMetadata(btoa(START + SCAN), payload, '');

    expect(atob(base64)).toBe(START + expected + SCAN);
  });

  it('keeps every byte of any payload, profile and image', () => {
    fc.assert(
      fc.property(
        bytesArbitrary,
        bytesArbitrary,
        bytesArbitrary,
        (payload, profile, body) => {
          const bytes = atob(
            insertJpegMetadata(btoa(`${START}\xff${body}`), payload, profile),
          );
          const [{ end }] = readJpegSegments(bytes);

          expect([bytes.slice(6, end), bytes.slice(end)]).toEqual([
            payload.padEnd(end - 6, '\0'),
            `${profile}\xff${body}`,
          ]);
        },
      ),
      PROPERTY_OPTIONS,
    );
  });
});
