import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../components/Banner';
import { useSignedFile } from '../../services/useSignedFile';
import { spacing } from '../../theme';
import { VoiceNote } from './VoiceNote';

export function PostVoice({ post }) {
  const { t } = useTranslation();
  const { signedFile, attemptCount, error, handleLoadError, retry } = useSignedFile(post.file);

  return (
    <View style={styles.container}>
      {error ? (
        <Banner tone="danger" message={t('media:voice.failed')} actionLabel={t('retry')} onAction={retry} />
      ) : (
        <VoiceNote
          // A recycled row must not keep the position of its previous note.
          key={post.id}
          id={post.id}
          url={signedFile.url}
          durationMs={signedFile.duration_ms}
          waveform={post.waveform}
          attemptCount={attemptCount}
          onLoadError={handleLoadError}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.lg },
});
