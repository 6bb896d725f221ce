import { useNavigation } from '@react-navigation/native';
import { MANAGER_ROLES } from '@tamis/domain';
import PenLine from 'lucide-react-native/icons/pen-line';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../../components/IconTile';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';

const MISSED_STATUSES = ['absent', 'excused'];

/** A substitute takes attendance, but does not write in the players' records. */
export function canWriteRosterRemarks(account, session) {
  return session.coach_id === account.id || MANAGER_ROLES.includes(account.role);
}

/** Starts a remark for the players of `session` who, by `getStatus(player)`, did not miss it. */
export function RosterRemarkRow({ session, getStatus }) {
  const { t } = useTranslation('remarks');
  const navigation = useNavigation();

  function openForm() {
    const players = session.players.filter((player) => !MISSED_STATUSES.includes(getStatus(player)));
    navigation.navigate('NewRemark', { players, sessionId: session.id });
  }

  return (
    <ListGroup>
      <ListRow
        leading={<IconTile icon={PenLine} />}
        title={t('add.action')}
        subtitle={t('add.rosterHint')}
        onPress={openForm}
      />
    </ListGroup>
  );
}
