import { hash } from 'node:crypto';
import { LIMITS } from '@jabita/core/limits';
import type { Sharp } from 'sharp';
import { ApiError, tooLarge } from '../http/api-error';
import type { ImageRow } from '../store/catalog';

const FORMATS = ['jpeg', 'png', 'webp'];
const LONGEST_SIDE = { photo: 1600, full: 1024, small: 320 };
const LIGHT_BYTES = 100_000;

function refuseAsUnreadable(): never {
  throw new ApiError('unsupported_type', undefined, 'Send a whole JPEG, PNG or WebP picture.');
}

/** Upright and shrunk. sharp writes no metadata unless asked, so the location goes too. */
async function fitted(bytes: Buffer, longestSide: number): Promise<Sharp> {
  // Loaded at first use: most servers run for hours without seeing a picture.
  const { default: sharp } = await import('sharp');
  const picture = sharp(bytes, { autoOrient: true, limitInputPixels: false, failOn: 'truncated' });
  const { format, width, height } = await picture.metadata().catch(refuseAsUnreadable);
  if (!FORMATS.includes(format)) refuseAsUnreadable();
  if (width * height > LIMITS.photoPixels) throw tooLarge(LIMITS.photoPixels / 1e6, 'megapixels');
  return picture.resize(longestSide, longestSide, { fit: 'inside', withoutEnlargement: true });
}

export async function preparePhoto(bytes: Buffer): Promise<Buffer> {
  const picture = await fitted(bytes, LONGEST_SIDE.photo);
  return picture.flatten({ background: 'white' }).jpeg().toBuffer().catch(refuseAsUnreadable);
}

/** Encoding such a picture again would only cost time and sharpness. */
async function isFitToServe(bytes: Buffer): Promise<boolean> {
  const picture = await fitted(bytes, LONGEST_SIDE.full);
  const { format, width, height, pages = 1, exif, xmp } = await picture.metadata();
  const isSmall = Math.max(width, height) <= LONGEST_SIDE.full && bytes.length <= LIGHT_BYTES;
  return format === 'webp' && isSmall && pages === 1 && !exif && !xmp;
}

export function catalogImageId(bytes: Buffer): string {
  return hash('sha256', bytes).slice(0, 24);
}

export async function prepareCatalogImage(bytes: Buffer): Promise<ImageRow> {
  const rendition = async (longestSide: number): Promise<Buffer> =>
    (await fitted(bytes, longestSide)).webp({ effort: 2 }).toBuffer().catch(refuseAsUnreadable);
  const [full, small] = await Promise.all([
    (await isFitToServe(bytes)) ? bytes : rendition(LONGEST_SIDE.full),
    rendition(LONGEST_SIDE.small),
  ]);
  return { id: catalogImageId(bytes), full, small };
}
