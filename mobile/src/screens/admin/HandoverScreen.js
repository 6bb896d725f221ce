import { yupResolver } from '@hookform/resolvers/yup';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Repeat from 'lucide-react-native/icons/repeat';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { useAdapters } from '../../adapters/AdaptersContext';
import { Field } from '../../components/form/Field';
import { FormScreen } from '../../components/form/FormScreen';
import { IconTile } from '../../components/IconTile';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { showToast } from '../../components/toast';
import { CoachField } from '../../features/accounts/CoachField';
import { useHandOverAssignments } from '../../features/handover/hooks';
import { createRequiredSelectionSchema } from '../../utils/validation';

const ICONS_BY_KIND = { series: Repeat, sessions: CalendarDays, players: UsersRound };

const schema = object({ coach: createRequiredSelectionSchema() });

export function HandoverScreen({ route }) {
  const { t } = useTranslation('handover');
  const { dialogs } = useAdapters();
  const { account, assignments } = route.params;
  const handOverAssignments = useHandOverAssignments(account.id);
  const form = useForm({ resolver: yupResolver(schema), defaultValues: { coach: null } });

  function confirmHandover({ coach }) {
    return dialogs.confirm({
      title: t('confirmTitle', { name: coach.display_name }),
      message: t('confirmMessage'),
      confirmLabel: t('submit'),
    });
  }

  async function saveHandover({ coach }) {
    await handOverAssignments.mutateAsync(coach.id);
    showToast({ message: t('success', { name: coach.display_name }) });
  }

  return (
    <FormScreen
      form={form}
      title={t('title')}
      subtitle={account.display_name}
      submitLabel={t('submit')}
      fieldNamesByErrorCode={{ COACH_NOT_ELIGIBLE: 'coach' }}
      confirmSubmit={confirmHandover}
      onSubmit={saveHandover}
    >
      <CoachField name="coach" label={t('coach')} excludedId={account.id} />
      <Field label={t('assignmentsLabel')} hint={t('assignmentsHint')}>
        <ListGroup>
          {assignments.map(({ kind, count }) => (
            <ListRow
              key={kind}
              leading={<IconTile icon={ICONS_BY_KIND[kind]} tone="neutral" />}
              title={t(`assignments.${kind}.title`, { count })}
              subtitle={t(`assignments.${kind}.detail`)}
            />
          ))}
        </ListGroup>
      </Field>
    </FormScreen>
  );
}
