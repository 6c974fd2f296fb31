import {
  createFakeServices,
  type FakeServiceOptions,
  type FakeServices,
} from '../fakes/createFakeServices';
import { createFakeFonts } from '../fakes/fonts';
import { readProjectFile } from './projectFiles';

export function createNodeServices(
  options: Omit<FakeServiceOptions, 'fonts'>,
): FakeServices {
  return createFakeServices({
    ...options,
    fonts: createFakeFonts(options.skia, readProjectFile),
  });
}
