import type { SkData, Skia } from '@shopify/react-native-skia';
import type { Size } from './geometry';

export type SkiaApi = typeof Skia;

export interface Graphics {
  skia: SkiaApi;
  /** Reads an encoded image without base64. Rejects with MissingFileError when `path` does not exist. */
  loadImageData(path: string): Promise<SkData>;
  /**
   * True when raster surfaces have no colour space, so drawn pixels stay in the source image's
   * colour space and the output needs the source's ICC profile.
   */
  shouldCopyIccProfile: boolean;
}

export type PoppinsWeight = 400 | 500 | 600;

export interface FontFile {
  family: string;
  data: SkData;
}

export interface Fonts {
  /** Poppins 400, 500 and 600, then fallback fonts where Skia has no system fonts. */
  loadStampFonts(): Promise<FontFile[]>;
  /** Returns the TrueType file, for embedding in a report. */
  readPoppinsBase64(weight: PoppinsWeight): Promise<string>;
}

/** A rendered logo that an `Image` can show. */
export interface LogoImage {
  uri: string;
  aspectRatio: number;
}

export interface ImagePicker {
  /**
   * Resolves with the absolute path of a temporary copy that the caller removes, or null when
   * the user cancels. The copy can be missing, truncated or of any format.
   */
  pickImage(): Promise<string | null>;
}

export interface ResizeOptions {
  /** The result fits in this box. Give it the image's own aspect ratio, or Android aliases. */
  maxSize: Size;
  format: 'jpeg' | 'png';
  /** 0 to 100; PNG ignores it. */
  quality: number;
}

export interface ResizedImage extends Size {
  /** A temporary file that the caller moves or removes. */
  path: string;
  sizeBytes: number;
}

export interface ImageResizer {
  /**
   * Keeps the aspect ratio, never scales up, applies the EXIF orientation and drops metadata.
   * Both sides of the result must be at least 1 pixel.
   */
  resizeImage(path: string, options: ResizeOptions): Promise<ResizedImage>;
}
