import { View } from 'react-native';

/** A View whose changes TalkBack reads aloud. VoiceOver needs `useVoiceOverMessage`. */
export function LiveRegion(viewProps) {
  // React Native flattens a View despite its aria-live, and ignores aria-live on a Text.
  return <View aria-live="polite" collapsable={false} {...viewProps} />;
}
