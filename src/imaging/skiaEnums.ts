import type {
  AlphaType,
  ColorType,
  FilterMode,
  ImageFormat,
  MipmapMode,
  TextAlign,
  TextDirection,
} from '@shopify/react-native-skia';

// Importing a value from the library loads its native module. tsc checks each number against its enum.
export const ALPHA_TYPE_UNPREMULTIPLIED: AlphaType.Unpremul = 3;
export const COLOR_TYPE_RGBA_8888: ColorType.RGBA_8888 = 4;
export const FILTER_MODE_LINEAR: FilterMode.Linear = 1;
export const IMAGE_FORMAT_JPEG: ImageFormat.JPEG = 3;
export const IMAGE_FORMAT_PNG: ImageFormat.PNG = 4;
export const MIPMAP_MODE_NONE: MipmapMode.None = 0;
export const MIPMAP_MODE_LINEAR: MipmapMode.Linear = 2;
export const TEXT_ALIGN_LEFT: TextAlign.Left = 0;
export const TEXT_DIRECTION_RTL: TextDirection.RTL = 0;
export const TEXT_DIRECTION_LTR: TextDirection.LTR = 1;
