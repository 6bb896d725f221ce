import CalendarRange from 'lucide-react-native/icons/calendar-range';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAdapters } from '../../adapters/AdaptersContext';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { showErrorToast } from '../../components/toast';
import { useConnectionStatus } from '../../services/connectivity';
import { spacing } from '../../theme';
import { useAbsenceActions } from './hooks';
import { ReasonChips } from './ReasonChips';
import { findReportRestriction, isReportedAbsent } from './rules';

// The family may still look for the chips in these cases, so they are disabled rather than hidden.
const DISABLING_RESTRICTIONS = ['started', 'markedPresent'];
// The messages of these restrictions tell the family to contact the coach.
const COACH_CONTACT_RESTRICTIONS = [...DISABLING_RESTRICTIONS, 'ended'];

/** Reports, corrects or withdraws the absence of `player`, an entry of `session.players`, in one tap. */
export function AbsenceSection({ session, player, now, onMessageCoach, onOpenRangeForm, onDone }) {
  const { t } = useTranslation('absences');
  const { haptics } = useAdapters();
  const { reportAbsences, changeReason, withdrawAbsences } = useAbsenceActions();
  const entry = { session, player };
  const restriction = findReportRestriction(entry, now);
  const bannerProps = restriction && {
    message: t(`restrictions.${restriction}`, { name: player.first_name }),
    isActionBelow: true,
    actionLabel: t('threads:messageCoach'),
    onAction: COACH_CONTACT_RESTRICTIONS.includes(restriction) && onMessageCoach,
  };
  const isReported = isReportedAbsent(player);

  function handleSelectReason(reason) {
    const saveReason = isReported ? changeReason : reportAbsences;
    onDone();
    saveReason([entry], reason).then(haptics.playSuccess, showErrorToast);
  }

  function handleWithdraw() {
    onDone();
    withdrawAbsences([entry]).then(haptics.playSuccess, showErrorToast);
  }

  if (restriction && !DISABLING_RESTRICTIONS.includes(restriction)) {
    return <Banner tone={restriction === 'cancelled' ? 'danger' : 'neutral'} {...bannerProps} />;
  }
  return (
    <>
      <View style={styles.titles}>
        <Text role="heading" variant="heading">
          {t(isReported ? 'reportedTitle' : 'title')}
        </Text>
        {!restriction && <AbsenceHint isReported={isReported} />}
      </View>
      {restriction && <Banner tone="warning" {...bannerProps} />}
      <ReasonChips
        isRadioGroup={isReported}
        value={player.reason}
        isDisabled={Boolean(restriction)}
        onSelect={handleSelectReason}
      />
      {!restriction && isReported && (
        <Button variant="secondary" icon={Undo2} label={t('withdraw')} onPress={handleWithdraw} />
      )}
      {!restriction && !isReported && (
        <Button variant="link" icon={CalendarRange} label={t('range.action')} onPress={onOpenRangeForm} />
      )}
    </>
  );
}

function AbsenceHint({ isReported }) {
  const { t } = useTranslation('absences');
  const reportKey = useConnectionStatus() === 'online' ? 'hints.online' : 'hints.offline';

  return (
    <Text variant="caption" tone="secondary">
      {t(isReported ? 'hints.reported' : reportKey)}
    </Text>
  );
}

const styles = StyleSheet.create({
  titles: { gap: 2, marginTop: spacing.sm },
});
