import type { Settings } from '../settings/settings';

export function imageUrl({ publicUrl }: Settings, imageId: string): string {
  return `${publicUrl}/images/${imageId}.webp`;
}
