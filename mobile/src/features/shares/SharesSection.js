import { useNavigation } from '@react-navigation/native';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Landmark from 'lucide-react-native/icons/landmark';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../../components/IconTile';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { QueryView } from '../../components/QueryView';
import { SectionHeader } from '../../components/SectionHeader';
import { useAudience } from '../../services/accountStore';
import { formatShareStatus } from './formatters';
import { useCanManageShares, useShares } from './hooks';

function omitUnshared(shares) {
  return shares.filter((share) => share.status !== 'unshared');
}

/** The organisations that follow `player` and, for the club's managers, those that could. */
export function SharesSection({ player }) {
  const { t } = useTranslation('shares');
  const isFamily = useAudience() === 'family';
  const canManage = useCanManageShares(player);
  const sharesQuery = useShares(player.id, { select: canManage ? undefined : omitUnshared });
  const isRelevantToStaff = sharesQuery.data ? sharesQuery.data.length > 0 : canManage;

  if (!isFamily && !isRelevantToStaff) {
    return null;
  }
  return (
    <>
      <SectionHeader title={t(canManage ? 'managerSectionTitle' : 'sectionTitle')} />
      <QueryView isCompact query={sharesQuery}>
        {(shares) => (
          <ListGroup>
            {!canManage && (
              <ListRow
                leading={<IconTile icon={Landmark} />}
                title={player.organisation_name}
                subtitle={t(
                  shares.some(({ status }) => status === 'active') ? 'home.shared' : 'home.unshared',
                )}
              />
            )}
            {shares.map((share) => (
              <ShareRow key={share.target_org_id} share={share} />
            ))}
          </ListGroup>
        )}
      </QueryView>
    </>
  );
}

function ShareRow({ share }) {
  const navigation = useNavigation();

  return (
    <ListRow
      leading={
        share.status === 'active' ? (
          <IconTile icon={Eye} tone="success" />
        ) : (
          <IconTile icon={EyeOff} tone="neutral" />
        )
      }
      title={share.organisation_name}
      subtitle={formatShareStatus(share)}
      onPress={() =>
        navigation.navigate('Share', { playerId: share.player_id, targetOrgId: share.target_org_id })
      }
    />
  );
}
