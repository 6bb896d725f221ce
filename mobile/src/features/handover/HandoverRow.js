import { useNavigation } from '@react-navigation/native';
import { COACHING_ROLES } from '@tamis/domain';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../../components/IconTile';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { useAssignments } from './hooks';

/** Renders nothing for an account without classes, upcoming sessions or players. */
export function HandoverRow({ account }) {
  const { t } = useTranslation('handover');
  const navigation = useNavigation();
  const assignments = useAssignments(account.id).data ?? [];
  const canCoach = COACHING_ROLES.includes(account.role) && account.status !== 'suspended';

  if (assignments.length === 0) return null;

  return (
    <ListGroup>
      <ListRow
        leading={<IconTile icon={ArrowRightLeft} tone={canCoach ? 'info' : 'warning'} />}
        title={t(canCoach ? 'action' : 'requiredAction')}
        subtitle={assignments
          .map(({ kind, count }) => t(`assignments.${kind}.title`, { count }))
          .join('\u00a0· ')}
        onPress={() => navigation.navigate('Handover', { account, assignments })}
      />
    </ListGroup>
  );
}
