import { useTranslation } from 'react-i18next';
import { FamilyTabScreen } from '../../features/family/FamilyTabScreen';
import { PlayerFeed } from '../../features/media/PlayerFeed';

export function FamilyMediaScreen() {
  const { t } = useTranslation('media');
  return <FamilyTabScreen title={t('title')}>{(player) => <PlayerFeed player={player} />}</FamilyTabScreen>;
}
