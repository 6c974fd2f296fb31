import sharp from 'sharp';
import { extractIccSegments } from 'src/imaging/jpegSegments';
import { readExif } from '../../support/imageInspection';
import { createSolidJpeg, encodeImage } from '../../support/images';
import { createTestRenderer } from '../../support/stampRendering';
import { createTestServices } from '../../support/testContext';

function removeIccProfile(base64) {
  const bytes = atob(base64);
  return btoa(bytes.replace(extractIccSegments(bytes), ''));
}

/** CanvasKit tags its JPEGs as sRGB. A phone's surfaces have no colour space, so theirs are untagged. */
function createUntaggedSkia(skia) {
  function makeSurface(width, height) {
    const surface = skia.Surface.Make(width, height);
    const makeSnapshot = surface.makeImageSnapshot.bind(surface);
    surface.makeImageSnapshot = bounds => {
      const image = makeSnapshot(bounds);
      const encodeToBase64 = image.encodeToBase64.bind(image);
      image.encodeToBase64 = (...options) =>
        removeIccProfile(encodeToBase64(...options));
      return image;
    };
    return surface;
  }
  return { ...skia, Surface: { Make: makeSurface } };
}

async function renderOriginal(
  original,
  { shouldCopyIccProfile = true, isOutputTagged = false } = {},
) {
  const services = await createTestServices();
  const { skia } = services.graphics;
  services.graphics = {
    ...services.graphics,
    shouldCopyIccProfile,
    skia: isOutputTagged ? skia : createUntaggedSkia(skia),
  };
  return createTestRenderer(services)({ original });
}

async function createDisplayP3Jpeg() {
  const image = sharp(await createSolidJpeg()).withIccProfile('p3');
  return encodeImage(image);
}

async function readIccProfile(bytes) {
  return (await sharp(bytes).metadata()).icc;
}

it("copies the original's profile byte for byte", async () => {
  const original = await createDisplayP3Jpeg();

  const profile = await readIccProfile(await renderOriginal(original));

  expect(profile.equals(await readIccProfile(original))).toBe(true);
});

it.each([
  ['uncalibrated with a copied profile', createDisplayP3Jpeg, 0xffff],
  ['sRGB without a profile', createSolidJpeg, 1],
])(
  'declares the colour space as %s',
  async (_description, createOriginal, expected) => {
    const bytes = await renderOriginal(await createOriginal());

    expect((await readExif(bytes)).ColorSpace).toBe(expected);
  },
);

it('copies no profile when shouldCopyIccProfile is false', async () => {
  const bytes = await renderOriginal(await createDisplayP3Jpeg(), {
    shouldCopyIccProfile: false,
  });

  expect(await readIccProfile(bytes)).toBeUndefined();
});

it('adds no second profile when the encoder wrote one', async () => {
  const bytes = await renderOriginal(await createDisplayP3Jpeg(), {
    isOutputTagged: true,
  });

  expect(bytes.toString('latin1').match(/ICC_PROFILE/g)).toHaveLength(1);
});
