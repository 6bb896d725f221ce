import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Phone from 'lucide-react-native/icons/phone';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useIsNarrowScreen } from '../../components/useIsNarrowScreen';
import { spacing, useTheme } from '../../theme';
import { formatFullName } from '../../utils/names';
import { PlayerAvatar } from '../players/PlayerAvatar';
import { AttendanceBadge } from './AttendanceBadge';
import { StatusToggles } from './StatusToggles';

function formatFamilyReport(t, { reason }) {
  return reason
    ? t('roster.familyReport', { reason: t(`reasons.${reason}`).toLowerCase(), context: reason })
    : t('roster.familyReportWithoutReason');
}

function RosterRowContent({ player, status, isReadOnly, onToggle, onOpen }) {
  const { t } = useTranslation('attendance');
  const { colors } = useTheme();
  const isNarrowScreen = useIsNarrowScreen();
  const name = formatFullName(player);
  const isPending = player.is_pending && status === player.status;
  const badge = isReadOnly && status !== 'expected' && <AttendanceBadge status={status} />;

  return (
    <View style={!isReadOnly && styles.editableRow}>
      <Touchable
        accessibilityHint={t('roster.contactHint')}
        style={styles.identity}
        onPress={() => onOpen(player)}
      >
        <PlayerAvatar player={player} size={32} />
        <View style={styles.texts}>
          <View style={styles.text}>
            <Text variant="bodyStrong">{name}</Text>
            {Boolean(player.club_name) && (
              <Text variant="caption" tone="secondary">
                {player.club_name}
              </Text>
            )}
          </View>
          {player.source === 'family' && (
            <Text variant="caption" tone="secondary" style={styles.text}>
              {formatFamilyReport(t, player)}
            </Text>
          )}
          {isNarrowScreen && badge && <View style={styles.badgeLine}>{badge}</View>}
        </View>
        {isPending && (
          <View accessible role="img" aria-label={t('roster.pending')}>
            <CloudUpload size={18} color={colors.warning} />
          </View>
        )}
        {!isNarrowScreen && badge}
        <Phone size={16} color={colors.textSecondary} />
      </Touchable>
      {!isReadOnly && (
        <StatusToggles
          playerName={name}
          value={status}
          onToggle={(toggledStatus) => onToggle(player, toggledStatus)}
        />
      )}
    </View>
  );
}

/**
 * `player` is an entry of a session's `players`, and `status` its saved or unsaved status. The row is
 * memoised, so `onToggle(player, status)` and `onOpen(player)` must keep their identity.
 */
export const RosterRow = memo(RosterRowContent);

const styles = StyleSheet.create({
  editableRow: { paddingBottom: spacing.md },
  identity: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 52,
    paddingVertical: 6,
  },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  text: { flexShrink: 1 },
  badgeLine: { width: '100%', paddingVertical: spacing.xs },
});
