import { COACHING_ROLES } from '@tamis/domain';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import SquarePen from 'lucide-react-native/icons/square-pen';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { useIsNarrowScreen } from '../../components/useIsNarrowScreen';
import { AccountButton } from '../../features/me/AccountButton';
import { BellButton } from '../../features/notifications/BellButton';
import { PlayersSheet } from '../../features/players/PlayersSheet';
import { useShowDirectThread } from '../../features/threads/hooks';
import { ThreadList } from '../../features/threads/ThreadList';
import { isLinkedToPlayer, useAccount } from '../../services/accountStore';

export function StaffMessagesScreen({ navigation }) {
  const { t } = useTranslation('threads');
  const account = useAccount();
  const isNarrowScreen = useIsNarrowScreen();
  const showDirectThread = useShowDirectThread();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isCoaching = COACHING_ROLES.includes(account.role);
  const openSheet = () => setIsSheetOpen(true);

  function handleSelectPlayer({ id: playerId }) {
    const isOwnChild = isLinkedToPlayer(account, playerId);
    if (isOwnChild) {
      navigation.navigate('ThreadRecipients', { playerId });
    } else {
      showDirectThread({ playerId, staffId: account.id });
    }
  }

  const actions = (
    <>
      {isCoaching && (
        <IconButton icon={SquarePen} variant="primary" label={t('new.title')} onPress={openSheet} />
      )}
      <BellButton />
      {!isNarrowScreen && <AccountButton />}
    </>
  );
  const empty = (
    <EmptyState
      icon={MessageCircle}
      title={t('empty.title')}
      message={t(isCoaching ? 'empty.coachMessage' : 'empty.specialistMessage')}
      actionLabel={t('empty.action')}
      onAction={isCoaching && openSheet}
    />
  );

  return (
    <Screen title={t('title')} actions={actions}>
      <ThreadList audience="staff" empty={empty} />
      <PlayersSheet
        isOpen={isSheetOpen}
        title={t('new.family')}
        filters={{ is_coached: true }}
        value={null}
        onChange={handleSelectPlayer}
        onClose={() => setIsSheetOpen(false)}
      />
    </Screen>
  );
}
