import { isTournamentUpcoming } from '@tamis/domain';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { IconLabel } from '../../components/IconLabel';
import { getTodayDate } from '../../utils/dates';
import { formatNameList } from '../../utils/names';

const NON_PLAYING_STATUSES = ['withdrawn', 'declined', 'expired'];

/** Names the planned tournaments that overlap `record`, an entry or a call-up, for as long as it matters. */
export function OverlapLabel({ record }) {
  const { t } = useTranslation('programme');
  const names = record.overlapping_tournaments.map((tournament) => tournament.name);
  const mayPlay =
    !NON_PLAYING_STATUSES.includes(record.status) && isTournamentUpcoming(record.tournament, getTodayDate());

  if (names.length === 0 || !mayPlay) return null;
  return (
    <IconLabel icon={TriangleAlert} label={t('overlap', { names: formatNameList(names) })} tone="warning" />
  );
}
