import Ionicons from '@expo/vector-icons/Ionicons';
import { loadAsync } from 'expo-font';
import extraBold from '../../assets/fonts/Nunito-ExtraBold.ttf';
import medium from '../../assets/fonts/Nunito-Medium.ttf';
import { fontFamily } from './tokens';

export function loadFonts(): Promise<void> {
  return loadAsync({
    [fontFamily.regular]: medium,
    [fontFamily.bold]: extraBold,
    ...Ionicons.font,
  });
}
