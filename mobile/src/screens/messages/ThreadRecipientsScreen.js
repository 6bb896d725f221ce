import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';
import { getThreadParams } from '../../features/threads/hooks';
import { RecipientList } from '../../features/threads/RecipientList';

export function ThreadRecipientsScreen({ navigation, route }) {
  const { t } = useTranslation('threads');

  return (
    <Screen title={t('new.title')}>
      <RecipientList
        initialPlayerId={route.params?.playerId}
        onSelect={(address) => navigation.replace('Thread', getThreadParams(address))}
      />
    </Screen>
  );
}
