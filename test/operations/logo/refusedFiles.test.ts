import { getErrorMessage } from 'src/domain/errorMessages';
import { drawShapes, encodeImage } from '../../support/images';
import {
  createJpeg,
  createLogoPng,
  createPng,
  drawWordmark,
} from '../../support/logoImages';
import { importLogoFile, setLogo } from '../../support/logos';
import { createTestContext } from '../../support/testContext';

const WORDMARK = drawWordmark(41, 43, 400, 200);
const HEIC_HEADER = '\0\0\0\x18ftypheic\0\0\0\0mif1heic';

const FORMAT_MESSAGE =
  'This file isn’t a PNG or JPEG, whatever its name says. Export the logo as PNG or JPEG and choose it again.';
const EMPTY_MESSAGE =
  'This file is empty. Download the logo to this phone again, then choose it.';
const TRUNCATED_MESSAGE =
  'This file is incomplete. Download or export the logo again, then choose the new copy.';
const BYTE_LIMIT_MESSAGE = 'This logo is too large. Choose one under 5 MB.';
const PIXEL_LIMIT_MESSAGE =
  'This logo has too many pixels. Choose one of up to 40 megapixels.';
const UNREADABLE_MESSAGE =
  'This file couldn’t be read. Choose another copy of the logo.';
const BLANK_MESSAGE =
  'This image is blank. Choose a file that shows your logo.';
const STORAGE_MESSAGE =
  'Not enough storage. Free up some space, then try again.';

async function createTruncatedFile(createFile) {
  const file = await createFile(500, 300, WORDMARK);
  return file.slice(0, file.length / 2);
}

async function createPaddedPng(sizeBytes) {
  const file = new Uint8Array(sizeBytes);
  file.set(await createLogoPng());
  return file;
}

/** Overwrites the size in the header, which also invalidates the header's checksum. */
async function createPngWithDeclaredSize(width, height) {
  const file = await createLogoPng();
  const view = new DataView(file.buffer);
  view.setUint32(16, width);
  view.setUint32(20, height);
  return file;
}

const REFUSALS_BEFORE_DECODING = [
  {
    name: 'a GIF',
    createFile: () => encodeImage(drawShapes(500, 300, WORDMARK).gif()),
    message: FORMAT_MESSAGE,
  },
  {
    name: 'a HEIC',
    createFile: () => new Uint8Array(Buffer.from(HEIC_HEADER)),
    message: FORMAT_MESSAGE,
  },
  {
    name: 'an empty file',
    createFile: () => new Uint8Array(),
    message: EMPTY_MESSAGE,
  },
  {
    name: 'half a PNG',
    createFile: () => createTruncatedFile(createPng),
    message: TRUNCATED_MESSAGE,
  },
  {
    name: 'half a JPEG',
    createFile: () => createTruncatedFile(createJpeg),
    message: TRUNCATED_MESSAGE,
  },
  {
    name: 'a 6 MB file',
    createFile: () => createPaddedPng(6_000_000),
    message: BYTE_LIMIT_MESSAGE,
  },
  {
    name: 'a file of exactly 5 MiB',
    createFile: () => createPaddedPng(5_242_880),
    message: BYTE_LIMIT_MESSAGE,
  },
  {
    name: 'a PNG that declares 30,000 × 30,000',
    createFile: () => createPngWithDeclaredSize(30_000, 30_000),
    message: PIXEL_LIMIT_MESSAGE,
  },
  {
    name: 'a PNG one row over 40 megapixels',
    createFile: () => createPngWithDeclaredSize(8000, 5001),
    message: PIXEL_LIMIT_MESSAGE,
  },
  {
    name: 'a logo on a full phone',
    createFile: createLogoPng,
    message: STORAGE_MESSAGE,
    freeBytes: 1_000_000,
  },
];

const REFUSALS = [
  ...REFUSALS_BEFORE_DECODING,
  {
    name: 'a damaged PNG of exactly 40 megapixels',
    createFile: () => createPngWithDeclaredSize(8000, 5000),
    message: UNREADABLE_MESSAGE,
  },
  {
    name: 'a transparent PNG',
    createFile: () => createPng(500, 300),
    message: BLANK_MESSAGE,
  },
  {
    name: 'a white JPEG',
    createFile: () => createJpeg(500, 300),
    message: BLANK_MESSAGE,
  },
];

let context;

/** Resolves with the error of the import. */
async function importRefusedFile({ createFile, freeBytes = 1_000_000_000 }) {
  context.services.disk.freeBytes = freeBytes;
  return importLogoFile(context, await createFile()).catch(error => error);
}

beforeEach(async () => {
  context = await createTestContext();
  await setLogo(
    context,
    await createPng(20, 10, drawWordmark(0, 0, 20, 10)),
    'none',
  );
});

afterEach(() => jest.restoreAllMocks());

it.each(REFUSALS)('explains why $name is refused', async refusal => {
  const error = await importRefusedFile(refusal);

  expect(getErrorMessage('importLogo', error)).toBe(refusal.message);
});

it.each(REFUSALS)('keeps the current logo after $name', async refusal => {
  const settings = context.stores.settings.get();

  await importRefusedFile(refusal);

  expect(context.stores.settings.get()).toEqual(settings);
});

it.each(REFUSALS)(
  'leaves the files as they were after $name',
  async refusal => {
    const files = new Map(context.services.disk.files);

    await importRefusedFile(refusal);

    expect(context.services.disk.files).toEqual(files);
  },
);

it.each(REFUSALS_BEFORE_DECODING)(
  'decodes no pixel of $name',
  async refusal => {
    const decodeSpy = jest.spyOn(
      context.services.graphics.skia.Image,
      'MakeImageFromEncoded',
    );

    await importRefusedFile(refusal);

    expect(decodeSpy).not.toHaveBeenCalled();
  },
);
