import { useNavigation } from '@react-navigation/native';
import Siren from 'lucide-react-native/icons/siren';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../../components/IconTile';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { EmergencyContactRow } from '../players/EmergencyContactRow';
import { ClubCoachRow, GuardiansRow } from '../players/PlayerDetails';

/** The people around a child, as the family sees and edits them. */
export function ContactsSection({ player }) {
  const { t } = useTranslation('profile');
  const navigation = useNavigation();
  const openEditor = () => navigation.navigate('Contacts', { playerId: player.id });

  return (
    <>
      <SectionHeader
        title={t('contacts.title')}
        actionLabel={t('common:edit')}
        actionAriaLabel={t('contacts.edit')}
        onAction={openEditor}
      />
      <ListGroup>
        {player.emergency_phone ? (
          <EmergencyContactRow player={player} />
        ) : (
          <ListRow
            leading={<IconTile icon={Siren} tone="warning" />}
            title={t('contacts.addEmergency')}
            titleTone="link"
            subtitle={t('contacts.emergencyPurpose')}
            onPress={openEditor}
          />
        )}
        <ClubCoachRow player={player} />
        <GuardiansRow guardians={player.guardians} />
      </ListGroup>
    </>
  );
}
