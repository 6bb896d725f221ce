import { useNavigation } from '@react-navigation/native';
import MicOff from 'lucide-react-native/icons/mic-off';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAdapters } from '../../adapters/AdaptersContext';
import { Banner } from '../../components/Banner';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { createThemedStyles, radii, sizes, spacing } from '../../theme';
import { formatFullName } from '../../utils/names';
import { PlayerAvatar } from '../players/PlayerAvatar';
import { RecordingTimer } from './RecordingTimer';

export function ViewfinderHeader({ player, isRecording, isMuted }) {
  const { t } = useTranslation('posting');
  const styles = useStyles();
  const { permissions } = useAdapters();
  const navigation = useNavigation();

  return (
    <View style={styles.header}>
      <View style={styles.row}>
        <IconButton
          icon={X}
          label={t('common:close')}
          variant="overlay"
          onPress={() => navigation.goBack()}
        />
        <View style={styles.title}>
          {isRecording ? (
            <RecordingTimer />
          ) : (
            <View style={styles.player}>
              <PlayerAvatar player={player} size={28} />
              <Text role="heading" variant="label" tone="onHero" numberOfLines={1} style={styles.name}>
                {formatFullName(player)}
              </Text>
            </View>
          )}
        </View>
      </View>
      {isMuted && !isRecording && (
        <Banner
          tone="warning"
          icon={MicOff}
          message={t('camera.muted')}
          actionLabel={t('camera.settings')}
          onAction={() => permissions.openSettings()}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
  // The padding mirrors the button, which centres the title.
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: sizes.touchTarget },
  title: { flex: 1, alignItems: 'center', paddingHorizontal: spacing.sm },
  player: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
    padding: 6,
    paddingRight: spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: colors.scrim,
  },
  name: { flexShrink: 1 },
}));
