import { createScaledLogoCache } from 'src/imaging/stamp/scaledLogoCache';
import { writeTemporaryFile } from '../../../dev/fakes/fileSystem';
import { createLogoPng } from '../../support/logoImages';
import { createTestServices } from '../../support/testContext';

const PORTRAIT = { width: 600, height: 800 };
const LANDSCAPE = { width: 800, height: 600 };
let cache;
let logoPath;
let otherLogoPath;

beforeEach(async () => {
  const { disk, graphics } = await createTestServices();
  cache = createScaledLogoCache(graphics);
  logoPath = writeTemporaryFile(disk, await createLogoPng());
  otherLogoPath = writeTemporaryFile(disk, await createLogoPng());
});

it('scales a logo once for each photo size', async () => {
  const firstLogo = await cache.getScaledLogo(logoPath, PORTRAIT);
  await cache.getScaledLogo(logoPath, LANDSCAPE);

  expect(await cache.getScaledLogo(logoPath, PORTRAIT)).toBe(firstLogo);
});

it('positions the logo again for another photo size', async () => {
  await cache.getScaledLogo(logoPath, PORTRAIT);

  const { x, y } = await cache.getScaledLogo(logoPath, LANDSCAPE);

  expect([x, y]).toEqual([690, 13]);
});

it('disposes the images of the previous logo', async () => {
  const { image } = await cache.getScaledLogo(logoPath, PORTRAIT);
  const disposeSpy = jest.spyOn(image, 'dispose');

  await cache.getScaledLogo(otherLogoPath, PORTRAIT);

  expect(disposeSpy).toHaveBeenCalledTimes(1);
});
