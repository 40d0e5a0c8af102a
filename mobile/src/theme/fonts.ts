import createIconSet from '@expo/vector-icons/createIconSet';
import { loadAsync } from 'expo-font';
import glyphs from '../../assets/fonts/Icons.json';
import icons from '../../assets/fonts/Icons.ttf';
import extraBold from '../../assets/fonts/Nunito-ExtraBold.ttf';
import medium from '../../assets/fonts/Nunito-Medium.ttf';
import { fontFamily } from './tokens';

/** Only the Ionicons in use. After naming another in the code, run `npm run icons`. */
export const Icons = createIconSet(glyphs, 'Icons', icons);

export function loadFonts(): Promise<void> {
  return loadAsync({
    [fontFamily.regular]: medium,
    [fontFamily.bold]: extraBold,
    ...Icons.font,
  });
}
