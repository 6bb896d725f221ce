import { useTranslation } from 'react-i18next';
import { ListGroup } from '../../components/ListGroup';
import { QueryView } from '../../components/QueryView';
import { SectionHeader } from '../../components/SectionHeader';
import { isLinkedToPlayer, useAccount } from '../../services/accountStore';
import { useThreads } from './hooks';
import { ThreadRow } from './ThreadRow';

/** The thread of `group`, for those who take part in it: other staff see the group but not its thread. */
export function GroupThreadSection({ group }) {
  const account = useAccount();
  const isGuardian = isLinkedToPlayer(account, group.player_id);
  const isMember = !group.archived_at && group.members.some(({ account_id }) => account_id === account.id);
  return (isGuardian || isMember) && <GroupThread groupId={group.id} />;
}

function GroupThread({ groupId }) {
  const { t } = useTranslation('threads');
  const threadsQuery = useThreads({ group_id: groupId });

  return (
    <>
      <SectionHeader title={t('conversation')} />
      <QueryView isCompact query={threadsQuery}>
        {(threads) => (
          <ListGroup>
            {threads.map((thread) => (
              <ThreadRow key={thread.id} thread={thread} />
            ))}
          </ListGroup>
        )}
      </QueryView>
    </>
  );
}
