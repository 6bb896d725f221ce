import Clapperboard from 'lucide-react-native/icons/clapperboard';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { AccountButton } from '../../features/me/AccountButton';
import { PlayerStrip } from '../../features/media/PlayerStrip';
import { PostList } from '../../features/media/PostList';
import { BellButton } from '../../features/notifications/BellButton';

export function StaffMediaScreen({ navigation }) {
  const { t } = useTranslation('media');

  const actions = (
    <>
      <BellButton />
      <AccountButton />
    </>
  );
  const empty = (
    <EmptyState
      icon={Clapperboard}
      title={t('own.emptyTitle')}
      message={t('own.emptyMessage')}
      actionLabel={t('choosePlayer')}
      onAction={() => navigation.navigate('MediaPlayers')}
    />
  );

  return (
    <Screen title={t('title')} actions={actions}>
      <PostList
        filters={{ is_own: true }}
        header={<PlayerStrip />}
        getSectionTitle={() => t('own.title')}
        empty={empty}
      />
    </Screen>
  );
}
