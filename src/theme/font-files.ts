import { PlusJakartaSans_500Medium } from '@expo-google-fonts/plus-jakarta-sans/500Medium';
import { PlusJakartaSans_700Bold } from '@expo-google-fonts/plus-jakarta-sans/700Bold';
import { PlusJakartaSans_800ExtraBold } from '@expo-google-fonts/plus-jakarta-sans/800ExtraBold';
import Ionicons from '@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/Ionicons.ttf';

export const fontFiles = {
  Icons: Ionicons,
  JakartaMedium: PlusJakartaSans_500Medium,
  JakartaBold: PlusJakartaSans_700Bold,
  JakartaHeavy: PlusJakartaSans_800ExtraBold,
};

export type FontName = keyof typeof fontFiles;
