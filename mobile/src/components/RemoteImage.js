import { useQuery } from '@tanstack/react-query';
import { Image } from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import { StyleSheet, View } from 'react-native';
import { fetchFile } from '../services/filesApi';
import { getThumbnailUrlQueryKey, toThumbnailSource } from '../services/thumbnails';
import { useSignedFile } from '../services/useSignedFile';
import { createThemedStyles, useTheme } from '../theme';

const FADE_DURATION_MS = 120;

/** Adds `thumbnail_url` to a file that has only its `key`. */
function useThumbnailSource(file) {
  const query = useQuery({
    queryKey: getThumbnailUrlQueryKey(file.key),
    queryFn: async () => (await fetchFile(file.key)).thumbnail_url,
    enabled: !file.thumbnail_url,
    // An expired URL still finds the cached image, and is renewed only if it does not.
    staleTime: 'static',
  });
  return { key: file.key, thumbnail_url: file.thumbnail_url ?? query.data };
}

/**
 * The thumbnail of the API's `file`, of which only `key` is required. `style` gives the size.
 * `placeholder` shows until the image loads, and if it cannot. The image is decorative.
 */
export function RemoteImage({ file, placeholder, style }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { signedFile, attemptCount, error, handleLoadError } = useSignedFile(useThumbnailSource(file));

  return (
    <View aria-hidden style={[styles.frame, style]}>
      {placeholder ?? (error && <ImageOff size={20} color={colors.textSecondary} />)}
      {Boolean(signedFile.thumbnail_url) && !error && (
        <Image
          accessibilityLabel=""
          key={attemptCount}
          testID="remote-image"
          source={toThumbnailSource(signedFile)}
          recyclingKey={file.key}
          cachePolicy="memory-disk"
          contentFit="cover"
          transition={FADE_DURATION_MS}
          style={StyleSheet.absoluteFill}
          onError={handleLoadError}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.muted,
  },
}));
