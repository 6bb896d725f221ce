import { useNavigation } from '@react-navigation/native';
import { listCalendarAudiences } from '@tamis/domain';
import KeyRound from 'lucide-react-native/icons/key-round';
import LogOut from 'lucide-react-native/icons/log-out';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { IconTile } from '../../components/IconTile';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { useAccount } from '../../services/accountStore';
import { DataNoticeRow } from '../auth/DataNoticeRow';
import { useSignOut } from '../auth/hooks';
import { CalendarRow } from '../calendar/CalendarRow';
import { DeletionRequestRow } from '../erasure/DeletionRequestRow';
import { PushPermissionRow } from '../notifications/PushPermissionRow';
import { AudienceSwitch } from './AudienceSwitch';
import { IdentityCard } from './IdentityCard';
import { LanguageList } from './LanguageList';

export function AccountSettings() {
  const { t } = useTranslation('me');
  const navigation = useNavigation();
  const account = useAccount();
  const confirmSignOut = useSignOut();

  return (
    <>
      <IdentityCard account={account} />
      <AudienceSwitch account={account} />
      <ListGroup>
        <PushPermissionRow />
        {listCalendarAudiences(account).length > 0 && <CalendarRow />}
        <ListRow
          leading={<IconTile icon={KeyRound} />}
          title={t('changePassword.title')}
          onPress={() => navigation.navigate('ChangePassword')}
        />
        <DataNoticeRow organisationName={account.organisation.name} />
        <DeletionRequestRow />
      </ListGroup>
      <SectionHeader title={t('language')} />
      <LanguageList />
      <Button variant="danger" icon={LogOut} label={t('auth:signOut.action')} onPress={confirmSignOut} />
    </>
  );
}
