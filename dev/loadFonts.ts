import { Roboto_400Regular } from '@expo-google-fonts/roboto/400Regular';
import { Roboto_600SemiBold } from '@expo-google-fonts/roboto/600SemiBold';
import { Roboto_700Bold } from '@expo-google-fonts/roboto/700Bold';
import { Roboto_800ExtraBold } from '@expo-google-fonts/roboto/800ExtraBold';

// In a web bundle, a font module is the font's URL.
const fontUrlsByWeight = {
  400: Roboto_400Regular,
  600: Roboto_600SemiBold,
  700: Roboto_700Bold,
  800: Roboto_800ExtraBold,
};

/** Provides Android's system font on a computer that lacks it. */
export function loadFonts(): void {
  for (const [weight, url] of Object.entries(fontUrlsByWeight)) {
    document.fonts.add(new FontFace('Roboto', `url(${url})`, { weight, display: 'swap' }));
  }
}
