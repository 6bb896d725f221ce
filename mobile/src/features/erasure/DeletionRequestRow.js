import { useNavigation } from '@react-navigation/native';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { formatRequestOrigin } from './formatters';
import { useDeletionRequest } from './hooks';

/** Opens the deletion request for `playerId` or, without one, for the signed-in account. */
export function DeletionRequestRow({ playerId }) {
  const { t } = useTranslation('erasure');
  const navigation = useNavigation();
  const request = useDeletionRequest(playerId);
  const kind = playerId ? 'player' : 'account';

  return (
    <ListRow
      leading={
        request ? <IconTile icon={Hourglass} tone="warning" /> : <IconTile icon={Trash} tone="neutral" />
      }
      title={request ? t(`${kind}.pending`) : t(`${kind}.request`)}
      subtitle={request ? formatRequestOrigin(request) : t('request.summary')}
      onPress={() => navigation.navigate('DeletionRequest', { playerId })}
    />
  );
}
