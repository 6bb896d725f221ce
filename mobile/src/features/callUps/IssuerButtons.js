import { useNavigation } from '@react-navigation/native';
import { isTournamentUpcoming } from '@tamis/domain';
import Pencil from 'lucide-react-native/icons/pencil';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAdapters } from '../../adapters/AdaptersContext';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { reportOutcome } from '../../components/toast';
import { createThemedStyles, spacing } from '../../theme';
import { getTodayDate } from '../../utils/dates';
import { formatNameList } from '../../utils/names';
import { useRecordPermissions } from '../players/useRecordPermissions';
import { useWithdrawCallUps } from './hooks';

/** The foot of a card: it edits or withdraws those of one tournament's `callUps` that the account may. */
export function IssuerButtons({ callUps }) {
  const { t } = useTranslation('callUps');
  const styles = useStyles();
  const { dialogs } = useAdapters();
  const navigation = useNavigation();
  const { canEdit, canDelete } = useRecordPermissions();
  const withdrawCallUps = useWithdrawCallUps();
  const { tournament } = callUps[0];
  const editableCallUps = isTournamentUpcoming(tournament, getTodayDate()) ? callUps.filter(canEdit) : [];
  const removableCallUps = callUps.filter(canDelete);

  async function confirmWithdrawal() {
    const count = removableCallUps.length;
    const names = formatNameList(removableCallUps.map(({ player }) => player.first_name));
    const isConfirmed = await dialogs.confirm({
      title: t('withdraw.title', { count }),
      message: t('withdraw.message', { count, names }),
      confirmLabel: t('withdraw.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const callUpIds = removableCallUps.map((callUp) => callUp.id);
    await reportOutcome(withdrawCallUps.mutateAsync(callUpIds), t('withdraw.success', { count }));
  }

  if (removableCallUps.length === 0) return null;
  return (
    <View style={styles.footer}>
      <ButtonRow>
        {editableCallUps.length > 0 && (
          <Button
            variant="link"
            icon={Pencil}
            label={t('edit.action', { count: editableCallUps.length })}
            onPress={() => navigation.navigate('EditCallUps', { callUps: editableCallUps })}
          />
        )}
        <Button
          variant="link"
          icon={Undo2}
          label={t('withdraw.action', { count: removableCallUps.length })}
          isLoading={withdrawCallUps.isPending}
          onPress={confirmWithdrawal}
        />
      </ButtonRow>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  footer: {
    marginBottom: -spacing.md,
    paddingTop: spacing.xs,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
}));
