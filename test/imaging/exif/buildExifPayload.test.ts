import fc from 'fast-check';
import { selectExifFields } from 'src/domain/stamp/exifFields';
import { buildExifPayload } from 'src/imaging/exif/buildExifPayload';
import { insertJpegMetadata } from 'src/imaging/jpegSegments';
import { readExif } from '../../support/imageInspection';
import { createSolidJpeg } from '../../support/images';
import {
  ALL_SWITCHES_OFF,
  createTestStampContent,
  NO_LOCATION,
} from '../../support/stampContent';

const GPS_TAGS = [
  'GPSVersionID',
  'GPSLatitudeRef',
  'GPSLatitude',
  'GPSLongitudeRef',
  'GPSLongitude',
  'GPSAltitudeRef',
  'GPSAltitude',
  'GPSHPositioningError',
  'latitude',
  'longitude',
];
const SIZE = { width: 30, height: 40 };
let jpegBase64;

beforeAll(async () => {
  jpegBase64 = Buffer.from(await createSolidJpeg(SIZE)).toString('base64');
});

function writeAndReadTags(changes = {}, optionChanges = {}) {
  const fields = selectExifFields(
    createTestStampContent(changes, optionChanges),
  );
  const base64 = insertJpegMetadata(
    jpegBase64,
    buildExifPayload(fields, SIZE, false),
    '',
  );
  return readExif(Buffer.from(base64, 'base64'));
}

async function findOmittedTags(changes, optionChanges = {}) {
  const tags = await writeAndReadTags(changes, optionChanges);
  return Object.keys(await writeAndReadTags()).filter(name => !(name in tags));
}

it('writes the local capture time with its offset', async () => {
  expect(await writeAndReadTags()).toMatchObject({
    DateTimeOriginal: '2027:01:08 14:03:22',
    OffsetTimeOriginal: '-05:00',
  });
});

it.each([
  [1.455833, 48.503887, 'N', 'E'],
  [-1.455833, -48.503887, 'S', 'W'],
])(
  'writes %p, %p with the references %s and %s',
  async (lat, lon, GPSLatitudeRef, GPSLongitudeRef) => {
    expect(await writeAndReadTags({ lat, lon })).toMatchObject({
      GPSLatitudeRef,
      GPSLatitude: [1, 27, 20.999],
      GPSLongitudeRef,
      GPSLongitude: [48, 30, 13.993],
    });
  },
);

it('writes any longitude to 6 decimal places', async () => {
  const lonArbitrary = fc
    .integer({ min: -1.8e9, max: 1.8e9 })
    .map(value => value / 1e7);

  await fc.assert(
    fc.asyncProperty(lonArbitrary, async lon => {
      expect((await writeAndReadTags({ lon })).longitude).toBeCloseTo(lon, 6);
    }),
    { seed: 1, numRuns: 300 },
  );
});

it.each([
  [31.2, 31.2, 0],
  [-44.4, 44.4, 1],
])(
  'writes the altitude %p as %p with the reference %p',
  async (altitudeM, magnitude, reference) => {
    const tags = await writeAndReadTags({ altitudeM });

    expect([tags.GPSAltitude, tags.GPSAltitudeRef[0]]).toEqual([
      magnitude,
      reference,
    ]);
  },
);

it('rounds the accuracy up, as the stamp does', async () => {
  expect(
    (await writeAndReadTags({ accuracyM: 3.1 })).GPSHPositioningError,
  ).toBe(4);
});

it.each(['QA', 'QA 1', 'Inspector 検査 مفتش 👷'])(
  'writes the inspector %s',
  async inspectorName => {
    expect((await writeAndReadTags({ inspectorName })).Artist).toBe(
      inspectorName,
    );
  },
);

it.each([
  ['showDateTime', ['DateTimeOriginal', 'OffsetTimeOriginal']],
  ['showCoords', GPS_TAGS],
  ['showAltitude', ['GPSAltitudeRef', 'GPSAltitude']],
  ['showInspector', ['Artist']],
])(
  'omits exactly the tags of %s when it is off',
  async (switchName, expected) => {
    expect(await findOmittedTags({}, { [switchName]: false })).toEqual(
      expected,
    );
  },
);

it.each([
  ['a stale fix', { fixAgeS: 31 }],
  ['a mocked fix', { isLocationMocked: true }],
  ['no fix', NO_LOCATION],
])('omits the position for %s', async (_description, changes) => {
  expect(await findOmittedTags(changes)).toEqual(GPS_TAGS);
});

it('omits an empty inspector name', async () => {
  expect(await findOmittedTags({ inspectorName: '' })).toEqual(['Artist']);
});

it('describes only the pixels when every switch is off', async () => {
  expect(Object.keys(await writeAndReadTags({}, ALL_SWITCHES_OFF))).toEqual([
    'Orientation',
    'XResolution',
    'YResolution',
    'ResolutionUnit',
    'YCbCrPositioning',
    'ExifVersion',
    'ComponentsConfiguration',
    'FlashpixVersion',
    'ColorSpace',
    'ExifImageWidth',
    'ExifImageHeight',
  ]);
});
