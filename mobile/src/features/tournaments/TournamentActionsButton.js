import { useNavigation } from '@react-navigation/native';
import { hasTournamentEnded } from '@tamis/domain';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { MenuButton } from '../../components/MenuButton';
import { useConfirmedDeletion } from '../../components/useConfirmedDeletion';
import { useAccount } from '../../services/accountStore';
import { getTodayDate } from '../../utils/dates';
import { goBackIfFocused } from '../../utils/navigation';
import { useCanManageCatalogue, useDeleteTournament } from './hooks';

/** Renders nothing unless the account manages the catalogue that `tournament` belongs to. */
export function TournamentActionsButton({ tournament }) {
  const { t } = useTranslation('tournaments');
  const navigation = useNavigation();
  const account = useAccount();
  const canManageCatalogue = useCanManageCatalogue();
  const deleteTournament = useDeleteTournament(tournament.id);
  const confirmDeletion = useConfirmedDeletion({
    title: t('delete.title'),
    message: t(
      hasTournamentEnded(tournament, getTodayDate()) ? 'delete.pastMessage' : 'delete.upcomingMessage',
    ),
    successMessage: t('delete.success'),
    deleteRecord: deleteTournament.mutateAsync,
    onDeleted: () => goBackIfFocused(navigation),
  });

  if (!canManageCatalogue || tournament.org_id !== account.org_id || !tournament.is_in_catalogue) return null;
  return (
    <MenuButton
      label={t('actions')}
      title={tournament.name}
      actions={[
        {
          label: t('edit.title'),
          icon: Pencil,
          onPress: () => navigation.navigate('EditTournament', { tournamentId: tournament.id }),
        },
        { label: t('delete.action'), icon: Trash, isDestructive: true, onPress: confirmDeletion },
      ]}
    />
  );
}
