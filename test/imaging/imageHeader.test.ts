import fc from 'fast-check';
import { hasDisplayMetadata, inspectImage } from 'src/imaging/imageHeader';
import { drawShapes } from '../support/images';
import { drawWordmark } from '../support/logoImages';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 1000 };
const STATUSES = ['complete', 'unsupportedFormat', 'truncated', 'unreadable'];
const COMPLETE = { status: 'complete', size: { width: 30, height: 20 } };

async function createFile(setFormat) {
  const image = setFormat(drawShapes(30, 20, drawWordmark(0, 0, 30, 20)));
  return (await image.toBuffer()).toString('latin1');
}

describe.each([
  ['PNG', image => image.png()],
  ['baseline JPEG', image => image.jpeg()],
  ['progressive JPEG', image => image.jpeg({ progressive: true })],
  [
    'JPEG with metadata',
    image => image.withMetadata({ orientation: 6 }).jpeg(),
  ],
])('a %s', (_name, setFormat) => {
  let file;

  beforeAll(async () => {
    file = await createFile(setFormat);
  });

  it('gives its stored size', () => {
    expect(inspectImage(file)).toEqual(COMPLETE);
  });

  it('is complete with any trailing bytes', () => {
    fc.assert(
      fc.property(fc.uint8Array(), suffix => {
        expect(inspectImage(file + String.fromCharCode(...suffix))).toEqual(
          COMPLETE,
        );
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('is truncated when it is cut anywhere after its signature', () => {
    fc.assert(
      fc.property(fc.integer({ min: 8, max: file.length - 1 }), length => {
        expect(inspectImage(file.slice(0, length))).toEqual({
          status: 'truncated',
        });
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('gives a result after any mutation', () => {
    const mutations = fc.array(
      fc.tuple(
        fc.nat(file.length - 1),
        fc.oneof(fc.nat(255), fc.constantFrom(0, 255)),
      ),
      { minLength: 1 },
    );

    fc.assert(
      fc.property(mutations, changes => {
        const bytes = Buffer.from(file, 'latin1');
        changes.forEach(([offset, value]) => bytes.writeUInt8(value, offset));

        expect(STATUSES).toContain(
          inspectImage(bytes.toString('latin1')).status,
        );
      }),
      PROPERTY_OPTIONS,
    );
  });
});

it.each([
  ['no', ''],
  ['a PNG', '\x89PNG\r\n\x1a\n'],
  ['a JPEG', '\xff\xd8\xff'],
])('gives a result for random bytes after %s signature', (_name, signature) => {
  fc.assert(
    fc.property(fc.uint8Array({ size: 'large' }), bytes => {
      expect(STATUSES).toContain(
        inspectImage(signature + String.fromCharCode(...bytes)).status,
      );
    }),
    PROPERTY_OPTIONS,
  );
});

it('does not take the end marker of an EXIF thumbnail for the end of the file', async () => {
  const file = await createFile(image => image.jpeg());
  const thumbnailSegment = '\xff\xe1\x00\x06\xff\xd8\xff\xd9';

  expect(
    inspectImage(`\xff\xd8${thumbnailSegment}${file.slice(2, -2)}`),
  ).toEqual({ status: 'truncated' });
});

it('reports a PNG of width 0 as unreadable', async () => {
  const file = await createFile(image => image.png());

  expect(inspectImage(`${file.slice(0, 16)}\0\0\0\0${file.slice(20)}`)).toEqual(
    { status: 'unreadable' },
  );
});

it.each([
  [false, 'a plain PNG', image => image.png()],
  [false, 'a plain JPEG', image => image.jpeg()],
  [true, 'a Display P3 PNG', image => image.withIccProfile('p3').png()],
  [true, 'a Display P3 JPEG', image => image.withIccProfile('p3').jpeg()],
  [true, 'a JPEG with EXIF data', image => image.withExif({}).jpeg()],
])('hasDisplayMetadata is %s for %s', async (expected, _name, setFormat) => {
  expect(hasDisplayMetadata(await createFile(setFormat))).toBe(expected);
});
