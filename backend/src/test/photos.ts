import sharp from 'sharp';

export function blankPicture(width = 40, height = 20) {
  return sharp({ create: { width, height, channels: 3, background: 'teal' } });
}

export const somePhoto = () => blankPicture().jpeg().toBuffer();

export const factsOf = (bytes) => sharp(Buffer.from(bytes)).metadata();

export const HEIC = Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic', 'latin1');
