import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';

export const fontAssets = { Inter_400Regular, Inter_600SemiBold, Inter_700Bold, Inter_800ExtraBold };

// Each weight is its own font family: with fontWeight, Android falls back to the system font.
export const typography = {
  display: { fontFamily: 'Inter_800ExtraBold', fontSize: 34, lineHeight: 40, letterSpacing: -1 },
  title: { fontFamily: 'Inter_800ExtraBold', fontSize: 28, lineHeight: 34, letterSpacing: -0.7 },
  subtitle: { fontFamily: 'Inter_800ExtraBold', fontSize: 22, lineHeight: 28, letterSpacing: -0.5 },
  heading: { fontFamily: 'Inter_700Bold', fontSize: 18, lineHeight: 24, letterSpacing: -0.2 },
  button: { fontFamily: 'Inter_600SemiBold', fontSize: 16, lineHeight: 22 },
  body: { fontFamily: 'Inter_400Regular', fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontFamily: 'Inter_600SemiBold', fontSize: 15, lineHeight: 21 },
  label: { fontFamily: 'Inter_600SemiBold', fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: 'Inter_400Regular', fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: 'Inter_600SemiBold', fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: 'Inter_600SemiBold', fontSize: 12, lineHeight: 18 },
  micro: { fontFamily: 'Inter_600SemiBold', fontSize: 11, lineHeight: 14 },
};
