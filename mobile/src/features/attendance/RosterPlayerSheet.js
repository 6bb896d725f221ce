import { useNavigation } from '@react-navigation/native';
import PenLine from 'lucide-react-native/icons/pen-line';
import UserRound from 'lucide-react-native/icons/user-round';
import Video from 'lucide-react-native/icons/video';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../../components/IconTile';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { formatFullName } from '../../utils/names';
import { EmergencyContactRow } from '../players/EmergencyContactRow';

export function RosterPlayerSheet({ player, canWriteRecord, onClose }) {
  const { t } = useTranslation('attendance');
  const navigation = useNavigation();

  return (
    <Sheet isOpen title={formatFullName(player)} onClose={onClose}>
      <ListGroup>
        <EmergencyContactRow player={player} />
        {canWriteRecord && (
          <ListRow
            leading={<IconTile icon={Video} />}
            title={t('posting:film')}
            onPress={() => navigation.navigate('Capture', { player })}
          />
        )}
        {canWriteRecord && (
          <ListRow
            leading={<IconTile icon={PenLine} />}
            title={t('remarks:add.action')}
            onPress={() => navigation.navigate('NewRemark', { players: [player] })}
          />
        )}
        <ListRow
          leading={<IconTile icon={UserRound} />}
          title={t('roster.openPlayer')}
          onPress={() => navigation.navigate('Player', { playerId: player.id })}
        />
      </ListGroup>
    </Sheet>
  );
}
