import { useNavigation } from '@react-navigation/native';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import UserRoundMinus from 'lucide-react-native/icons/user-round-minus';
import { useTranslation } from 'react-i18next';
import { useAdapters } from '../../adapters/AdaptersContext';
import { ActionSheet } from '../../components/ActionSheet';
import { reportOutcome } from '../../components/toast';
import { formatFullName } from '../../utils/names';
import { useUpdateSeries } from './hooks';

/** The actions on one player of a series. Open while mounted. */
export function SeriesPlayerSheet({ series, player, onClose }) {
  const { t } = useTranslation('series');
  const { dialogs } = useAdapters();
  const navigation = useNavigation();
  const removal = useUpdateSeries(series.id);
  const name = player.first_name;

  async function confirmRemoval() {
    const isConfirmed = await dialogs.confirm({
      title: t('roster.removeTitle', { name }),
      message: t('roster.removeMessage'),
      confirmLabel: t('common:remove'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await reportOutcome(
      removal.mutateAsync({ removed_player_ids: [player.id] }),
      t('roster.removeDone', { name }),
    );
  }

  const actions = [
    {
      label: t('transfer.title'),
      icon: ArrowRightLeft,
      onPress: () => navigation.navigate('TransferPlayer', { series, player }),
    },
    { label: t('roster.remove'), icon: UserRoundMinus, isDestructive: true, onPress: confirmRemoval },
  ];

  return (
    <ActionSheet
      isOpen
      title={formatFullName(player)}
      subtitle={series.title}
      actions={actions}
      onClose={onClose}
    />
  );
}
