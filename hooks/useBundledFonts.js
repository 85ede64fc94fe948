// Loads Inter and Ionicons. Each is imported by its own path, to keep the other faces out of the bundle.
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';

const FACES = {
  Inter_400Regular,
  Inter_500Medium,
  Inter_600SemiBold,
  Inter_700Bold,
  ...Ionicons.font,
};

/** True once there is nothing left to wait for: a font that fails must not stop the shop. */
export function useBundledFonts() {
  const [loaded, error] = useFonts(FACES);
  return loaded || Boolean(error);
}
