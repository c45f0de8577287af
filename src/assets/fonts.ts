import { Caveat_600SemiBold } from '@expo-google-fonts/caveat/600SemiBold';
import { Nunito_500Medium } from '@expo-google-fonts/nunito/500Medium';
import { Nunito_700Bold } from '@expo-google-fonts/nunito/700Bold';
import { Nunito_800ExtraBold } from '@expo-google-fonts/nunito/800ExtraBold';

/** The argument of `useFonts`. The keys are the family names in the theme's `fonts`. */
export const fontSources = {
  Caveat_600SemiBold,
  Nunito_500Medium,
  Nunito_700Bold,
  Nunito_800ExtraBold,
};
