// The app's fonts, which ship in its bundle. Loading begins before anything is rendered.
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Poppins_700Bold } from '@expo-google-fonts/poppins/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { loadAsync } from 'expo-font';
import { create } from 'zustand';

const FONTS = { Inter_400Regular, Inter_600SemiBold, Poppins_700Bold, ...Ionicons.font };

/** True once they are in, or have failed and left the system's in their place. */
export const useAreFontsSettled = create(() => false);

export function loadFonts() {
  const settle = () => useAreFontsSettled.setState(true);
  return loadAsync(FONTS).then(settle, settle);
}
