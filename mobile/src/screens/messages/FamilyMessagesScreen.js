import MessageCircle from 'lucide-react-native/icons/message-circle';
import SquarePen from 'lucide-react-native/icons/square-pen';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { NoLinkedPlayerState } from '../../features/family/NoLinkedPlayerState';
import { BellButton } from '../../features/notifications/BellButton';
import { ThreadList } from '../../features/threads/ThreadList';
import { useAccount } from '../../services/accountStore';

/** Lists the threads of every child: behind the player switcher, an unread message could go unnoticed. */
export function FamilyMessagesScreen({ navigation }) {
  const { t } = useTranslation('threads');
  const hasPlayers = useAccount().players.length > 0;
  const showRecipients = () => navigation.navigate('ThreadRecipients');

  const actions = (
    <>
      {hasPlayers && (
        <IconButton icon={SquarePen} variant="primary" label={t('new.title')} onPress={showRecipients} />
      )}
      <BellButton />
    </>
  );
  const empty = (
    <EmptyState
      icon={MessageCircle}
      title={t('empty.title')}
      message={t('empty.familyMessage')}
      actionLabel={t('empty.action')}
      onAction={showRecipients}
    />
  );

  return (
    <Screen title={t('title')} actions={actions} isScrollable={!hasPlayers}>
      {hasPlayers ? <ThreadList audience="family" empty={empty} /> : <NoLinkedPlayerState />}
    </Screen>
  );
}
