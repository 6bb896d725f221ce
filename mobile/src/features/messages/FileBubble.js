import { isPictureKind } from '@tamis/domain';
import Play from 'lucide-react-native/icons/play';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RemoteImage } from '../../components/RemoteImage';
import { Text } from '../../components/Text';
import { createThemedStyles, radii, spacing, useTheme } from '../../theme';
import { formatTime } from '../../utils/dates';
import { formatFileSize, formatPlaybackTime } from '../../utils/files';
import { FileThumbnail } from '../files/FileThumbnail';
import { getFeedAspectRatio } from '../media/aspectRatio';
import { Bubble } from './Bubble';
import { formatFileTitle, formatSenderName } from './formatters';
import { useOpenFile } from './useOpenFile';

/** A photo, video or PDF, which opens in the viewer. */
export function FileBubble({ message, isOwn, onLongPress }) {
  const { t } = useTranslation('messages');
  const styles = useStyles();
  const openFile = useOpenFile(message, isOwn);
  const { file } = message;
  const time = formatTime(message.sent_at);

  return (
    <Bubble
      isOwn={isOwn}
      aria-label={t('bubbleLabel', {
        name: formatSenderName(message, isOwn),
        time,
        content: formatFileTitle(file),
      })}
      style={styles.bubble}
      onPress={openFile}
      onLongPress={onLongPress}
    >
      {isPictureKind(file.kind) ? <Picture file={file} time={time} /> : <Document file={file} time={time} />}
    </Bubble>
  );
}

function Picture({ file, time }) {
  const styles = useStyles();
  const { colors } = useTheme();

  return (
    <View style={[styles.picture, { aspectRatio: getFeedAspectRatio(file) }]}>
      {file.thumbnail_url && <RemoteImage file={file} style={StyleSheet.absoluteFill} />}
      {file.kind === 'video' && (
        <View style={styles.playMark}>
          <Play size={18} color={colors.onHero} fill={colors.onHero} />
          <Text isTabular variant="label" tone="onHero">
            {formatPlaybackTime(file.duration_ms)}
          </Text>
        </View>
      )}
      <View style={styles.pictureTime}>
        <Text isTabular variant="micro" tone="onHero">
          {time}
        </Text>
      </View>
    </View>
  );
}

function Document({ file, time }) {
  const styles = useStyles();

  return (
    <View style={styles.document}>
      <FileThumbnail file={file} />
      <View style={styles.documentTexts}>
        <Text variant="bodyStrong" numberOfLines={2}>
          {file.file_name}
        </Text>
        <View style={styles.documentDetails}>
          <Text variant="caption" tone="secondary">
            {formatFileSize(file.size_bytes)}
          </Text>
          <Text isTabular variant="micro" tone="secondary">
            {time}
          </Text>
        </View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bubble: { width: 260 },
  picture: { width: '100%', alignItems: 'center', justifyContent: 'center', backgroundColor: colors.muted },
  playMark: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.scrim,
  },
  pictureTime: {
    position: 'absolute',
    right: spacing.sm,
    bottom: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.scrim,
  },
  document: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  documentTexts: { flex: 1, gap: 1 },
  documentDetails: { flexDirection: 'row', alignItems: 'flex-end', justifyContent: 'space-between' },
}));
