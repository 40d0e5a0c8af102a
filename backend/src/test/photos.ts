import sharp from 'sharp';

export function blankPicture(width = 40, height = 20) {
  return sharp({ create: { width, height, channels: 3, background: 'teal' } });
}

export const somePhoto = () => blankPicture().jpeg().toBuffer();
