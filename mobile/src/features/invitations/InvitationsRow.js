import { useNavigation } from '@react-navigation/native';
import Mail from 'lucide-react-native/icons/mail';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../../components/IconTile';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { useAccount } from '../../services/accountStore';
import { useSetupProgress } from '../setup/hooks';
import { hasInvitationStep } from '../setup/steps';

/** Opens the invitations while someone has not activated, unless the set-up checklist already does. */
export function InvitationsRow() {
  const { t } = useTranslation('invitations');
  const navigation = useNavigation();
  const { organisation } = useAccount();
  const { data: progress } = useSetupProgress();
  const count = progress ? progress.not_invited_count + progress.invited_count : 0;

  if (count === 0 || hasInvitationStep(progress, organisation.type)) return null;
  return (
    <ListGroup>
      <ListRow
        leading={<IconTile icon={Mail} />}
        title={t('title')}
        subtitle={t('setup:steps.activations.detail', { count })}
        onPress={() => navigation.navigate('Invitations')}
      />
    </ListGroup>
  );
}
