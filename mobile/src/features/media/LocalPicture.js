import { useNavigation } from '@react-navigation/native';
import { getPostKind } from '@tamis/domain';
import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Touchable } from '../../components/Touchable';
import { createThemedStyles } from '../../theme';
import { formatPlaybackTime } from '../../utils/files';
import { getFeedAspectRatio } from './aspectRatio';
import { DurationBadge } from './DurationBadge';

const INITIAL_SIZE = { width: 4, height: 3 };
const BACKDROP_BLUR_RADIUS = 24;

/** A photo or video that is still on the phone, in the feed's shape unless `aspectRatio` is given. */
export function LocalPicture({ file, aspectRatio, contentFit = 'cover', style }) {
  const { t } = useTranslation('media');
  const styles = useStyles();
  const navigation = useNavigation();
  const [size, setSize] = useState(INITIAL_SIZE);
  const isVideo = file.kind === 'video';
  const imageUri = isVideo ? file.poster?.uri : file.uri;

  return (
    <Touchable
      aria-label={
        isVideo ? t('playVideo', { duration: formatPlaybackTime(file.duration_ms ?? 0) }) : t('openPhoto')
      }
      style={[styles.frame, { aspectRatio: aspectRatio ?? getFeedAspectRatio(size) }, style]}
      onPress={() => navigation.navigate('FileViewer', { file, title: t(`kinds.${getPostKind(file.kind)}`) })}
    >
      {imageUri && contentFit === 'contain' && (
        <Image
          accessibilityLabel=""
          source={{ uri: imageUri }}
          cachePolicy="none"
          blurRadius={BACKDROP_BLUR_RADIUS}
          style={styles.backdrop}
        />
      )}
      {imageUri && (
        <Image
          accessibilityLabel=""
          source={{ uri: imageUri }}
          cachePolicy="none"
          contentFit={contentFit}
          style={StyleSheet.absoluteFill}
          onLoad={({ source }) => setSize(source)}
        />
      )}
      {isVideo && <DurationBadge durationMs={file.duration_ms} />}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: { overflow: 'hidden', backgroundColor: colors.backdrop },
  backdrop: { position: 'absolute', inset: -BACKDROP_BLUR_RADIUS, opacity: 0.6 },
}));
