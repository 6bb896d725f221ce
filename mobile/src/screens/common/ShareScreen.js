import { useTranslation } from 'react-i18next';
import { QueryFallback } from '../../components/QueryFallback';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { UnavailableState } from '../../components/UnavailableState';
import { useKnownPlayer } from '../../features/players/hooks';
import { CreateShareButton } from '../../features/shares/CreateShareButton';
import { useCanManageShares, useShare } from '../../features/shares/hooks';
import { RevokeShareButton } from '../../features/shares/RevokeShareButton';
import { ShareHero } from '../../features/shares/ShareHero';
import { RevocationEffects, ShareScope } from '../../features/shares/ShareScope';
import { useAudience } from '../../services/accountStore';
import { invalidateResources } from '../../services/queryClient';
import { formatFullName } from '../../utils/names';

export function ShareScreen({ route }) {
  const { t } = useTranslation('shares');
  const { playerId, targetOrgId } = route.params;
  const isFamily = useAudience() === 'family';
  const { player, playerQuery } = useKnownPlayer(playerId);
  const canManage = useCanManageShares(player);
  const shareQuery = useShare(playerId, targetOrgId);
  const share = shareQuery.data;

  if (!share || !player) {
    // A notification can open a share that the cached list does not hold yet.
    const isUnavailable = share === null && shareQuery.isSuccess && shareQuery.fetchStatus === 'idle';
    return (
      <Screen isScrollable title={t('title')}>
        {isUnavailable ? (
          <UnavailableState />
        ) : (
          <QueryFallback
            query={share ? playerQuery : shareQuery}
            skeleton={<Skeleton hasHero rowCount={4} />}
          />
        )}
      </Screen>
    );
  }

  const isActive = share.status === 'active';
  const button = isActive ? (
    <RevokeShareButton share={share} player={player} />
  ) : (
    <CreateShareButton share={share} />
  );
  return (
    <Screen
      isNetworkRequired
      isScrollable
      title={t('title')}
      subtitle={formatFullName(player)}
      footer={canManage && button}
      onRefresh={() => invalidateResources(['shares'])}
    >
      <ShareHero share={share} player={player} />
      {isFamily && !isActive ? <RevocationEffects /> : <ShareScope share={share} />}
      {isFamily && (
        <Text variant="caption" tone="secondary" isCentered>
          {t(isActive ? 'familyNotes.active' : 'familyNotes.revoked', {
            organisation: player.organisation_name,
          })}
        </Text>
      )}
    </Screen>
  );
}
