import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerAsset,
} from 'expo-image-picker';
import { Platform } from 'react-native';
import type { PickedFile } from '../types/picked-file';

const LONGEST_SIDE = 1600;
const QUALITY = 0.8;
const MAY_BE_TRANSPARENT = ['image/png', 'image/webp'];
const ANDROID_10 = 29;

export type PhotoSource = 'camera' | 'library';

/** Before Android 10 the camera also needs a storage permission, which the app does without. */
export function canPickFrom(source: PhotoSource): boolean {
  return source === 'library' || Platform.OS !== 'android' || Platform.Version >= ANDROID_10;
}

/** Neither, when the person backed out. */
interface PhotoChoice {
  photo?: PickedFile;
  problem?: 'denied' | 'unreadable';
}

/**
 * Small enough for a poor connection, and JPEG whatever the camera writes, HEIC included. Unless
 * `alwaysJpeg`, a product's cut-out stays PNG, since JPEG would turn its background black.
 */
export async function pickPhoto(
  source: PhotoSource,
  { alwaysJpeg = false } = {},
): Promise<PhotoChoice> {
  try {
    // The system's own library picker needs no permission.
    if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted) {
      return { problem: 'denied' };
    }
    const launch = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
    const picked = (await launch({ mediaTypes: ['images'] })).assets?.[0];
    if (!picked) return {};
    const isCutOut = !alwaysJpeg && MAY_BE_TRANSPARENT.includes(picked.mimeType ?? '');
    return { photo: await shrunk(picked, isCutOut ? SaveFormat.PNG : SaveFormat.JPEG) };
  } catch {
    return { problem: 'unreadable' };
  }
}

async function shrunk(
  { uri, width, height }: ImagePickerAsset,
  format: SaveFormat,
): Promise<PickedFile> {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > LONGEST_SIDE) {
    context.resize(width > height ? { width: LONGEST_SIDE } : { height: LONGEST_SIDE });
  }
  const image = await context.renderAsync();
  const saved = await image.saveAsync({ format, compress: QUALITY });
  return { uri: saved.uri, name: `photo.${format}`, type: `image/${format}` };
}
