import { useNavigation } from '@react-navigation/native';
import Video from 'lucide-react-native/icons/video';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../components/Banner';
import { RemoteImage } from '../../components/RemoteImage';
import { Touchable } from '../../components/Touchable';
import { useSignedFile } from '../../services/useSignedFile';
import { ColorSchemeContext, createThemedStyles, spacing, useTheme } from '../../theme';
import { getErrorMessage } from '../../utils/errors';
import { formatPlaybackTime } from '../../utils/files';
import { AnalysisButton } from '../analysis/AnalysisButton';
import { VideoViewer } from '../files/VideoViewer';
import { getFeedAspectRatio } from './aspectRatio';
import { DurationBadge } from './DurationBadge';
import { usePlayback } from './playback';

/**
 * A video's poster. The video itself is requested only once it is pressed. It then plays in its place or, if it
 * has annotations, on the analysis screen, which shows them.
 */
export function PostVideo({ post }) {
  const { t } = useTranslation('media');
  const styles = useStyles();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const { isPlaying, startPlaying } = usePlayback(post.id);
  const { file } = post;
  const frameStyle = { aspectRatio: getFeedAspectRatio(file) };

  function playWithAnnotations() {
    navigation.navigate('Analysis', { postId: post.id, shouldPlay: true });
  }

  if (isPlaying) {
    return (
      <>
        <View style={frameStyle}>
          <InlineVideo file={file} label={post.caption ?? t('kinds.video')} />
        </View>
        <AnalysisButton post={post} style={styles.buttonBelow} />
      </>
    );
  }
  return (
    <View style={frameStyle}>
      <Touchable
        aria-label={t('playVideo', { duration: formatPlaybackTime(file.duration_ms) })}
        style={styles.poster}
        onPress={post.annotation_count > 0 ? playWithAnnotations : startPlaying}
      >
        {file.thumbnail_url ? (
          <RemoteImage file={file} style={StyleSheet.absoluteFill} />
        ) : (
          <Video size={32} color={colors.textSecondary} />
        )}
        <DurationBadge durationMs={file.duration_ms} />
      </Touchable>
      <AnalysisButton post={post} style={styles.buttonOnPoster} />
    </View>
  );
}

function InlineVideo({ file, label }) {
  const { t } = useTranslation();
  const styles = useStyles();
  // A refetched post brings a newer URL, which must not restart the player.
  const [initialFile] = useState(file);
  const { signedFile, attemptCount, error, handleLoadError, retry } = useSignedFile(initialFile);

  return (
    <ColorSchemeContext value="dark">
      <View style={styles.player}>
        {error ? (
          <Banner
            tone="danger"
            message={getErrorMessage(error)}
            actionLabel={t('retry')}
            style={styles.error}
            onAction={retry}
          />
        ) : (
          <VideoViewer
            file={signedFile}
            label={label}
            attemptCount={attemptCount}
            onLoadError={handleLoadError}
          />
        )}
      </View>
    </ColorSchemeContext>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  poster: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: colors.muted },
  player: { position: 'absolute', inset: 0, justifyContent: 'center', backgroundColor: colors.backdrop },
  error: { margin: spacing.lg },
  buttonOnPoster: { position: 'absolute', left: 0, bottom: 0 },
  buttonBelow: { marginLeft: spacing.xs, marginBottom: -spacing.xs },
}));
