import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { ListGroup } from '../../components/ListGroup';
import { QueryFallback } from '../../components/QueryFallback';
import { Screen } from '../../components/Screen';
import { UnavailableState } from '../../components/UnavailableState';
import { SendRequestButton, WithdrawRequestButton } from '../../features/erasure/DeletionRequestButtons';
import { DeletionRequestHero } from '../../features/erasure/DeletionRequestHero';
import { AccountErasureEffects, PlayerErasureEffects } from '../../features/erasure/ErasureEffects';
import { useDeletionRequest, useDeletionRequests } from '../../features/erasure/hooks';
import { ExportRow } from '../../features/export/ExportRow';
import { useAccount } from '../../services/accountStore';
import { formatFullName } from '../../utils/names';

/** Asks the admins to erase the child `playerId` or, without one, the signed-in account. */
export function DeletionRequestScreen({ route }) {
  const { t } = useTranslation('erasure');
  const { playerId } = route.params;
  const account = useAccount();
  const requestsQuery = useDeletionRequests();
  const request = useDeletionRequest(playerId);
  const player = account.players.find(({ id }) => id === playerId);
  const title = playerId ? t('player.request') : t('account.request');

  if (playerId && !player) {
    return (
      <Screen isScrollable title={title}>
        <UnavailableState />
      </Screen>
    );
  }
  if (!requestsQuery.data) {
    return (
      <Screen isScrollable title={title}>
        <QueryFallback query={requestsQuery} />
      </Screen>
    );
  }

  const isRequester = request?.requester_id === account.id;
  const withdrawButton = isRequester && <WithdrawRequestButton request={request} />;

  return (
    <Screen
      isNetworkRequired
      isScrollable
      title={title}
      subtitle={player ? formatFullName(player) : account.display_name}
      footer={request ? withdrawButton : <SendRequestButton player={player} />}
      onRefresh={requestsQuery.refetch}
    >
      <DeletionRequestHero request={request} />
      {request && !isRequester && <Banner message={t('request.otherGuardian')} />}
      {player ? (
        <>
          <ListGroup>
            <ExportRow playerId={playerId} />
          </ListGroup>
          <PlayerErasureEffects />
        </>
      ) : (
        <AccountErasureEffects account={account} />
      )}
    </Screen>
  );
}
