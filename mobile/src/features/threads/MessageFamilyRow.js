import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { useAccount } from '../../services/accountStore';
import { useShowDirectThread } from './hooks';

/** Coaches write to the families of their players, except their own. A list's record has no `relations`. */
export function canMessageFamily({ relations = [], guardians }) {
  return relations.includes('coach') && !relations.includes('guardian') && guardians.length > 0;
}

/** A row of a ListGroup that opens the account's thread with the family of `player`. */
export function MessageFamilyRow({ player }) {
  const { t } = useTranslation('threads');
  const account = useAccount();
  const showDirectThread = useShowDirectThread();

  return (
    <ListRow
      leading={<IconTile icon={MessageCircle} />}
      title={t('messageFamily')}
      subtitle={t('privateConversation')}
      onPress={() => showDirectThread({ playerId: player.id, staffId: account.id })}
    />
  );
}
