import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerAsset,
} from 'expo-image-picker';
import type { PickedFile } from '../types/picked-file';

const LONGEST_SIDE = 1600;
const QUALITY = 0.8;

export type PhotoSource = 'camera' | 'library';

/** Neither, when the person backed out. A problem's words are `staffOrders.photoProblem.*`. */
interface PhotoChoice {
  photo?: PickedFile;
  problem?: 'denied' | 'unreadable';
}

/** Small enough for a poor connection, and JPEG whatever the phone keeps, HEIC included. */
export async function pickPhoto(source: PhotoSource): Promise<PhotoChoice> {
  try {
    // The system's own library picker needs no permission.
    if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted) {
      return { problem: 'denied' };
    }
    const launch = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
    const picked = (await launch({ mediaTypes: ['images'] })).assets?.[0];
    return { photo: picked && (await asSmallJpeg(picked)) };
  } catch {
    return { problem: 'unreadable' };
  }
}

async function asSmallJpeg({ uri, width, height }: ImagePickerAsset): Promise<PickedFile> {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > LONGEST_SIDE) {
    context.resize(width > height ? { width: LONGEST_SIDE } : { height: LONGEST_SIDE });
  }
  const image = await context.renderAsync();
  const jpeg = await image.saveAsync({ format: SaveFormat.JPEG, compress: QUALITY });
  return { uri: jpeg.uri, name: 'photo.jpg', type: 'image/jpeg' };
}
