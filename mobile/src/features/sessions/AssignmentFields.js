import { useTranslation } from 'react-i18next';
import { TextField } from '../../components/form/TextField';
import { CoachField } from '../accounts/CoachField';
import { PlayersField } from '../players/PlayersField';

export function CourtField() {
  const { t } = useTranslation('sessions');
  return <TextField name="court" label={t('fields.court')} placeholder={t('fields.courtPlaceholder')} />;
}

export function AssignmentFields({ hasPlayersField = true }) {
  const { t } = useTranslation('sessions');
  return (
    <>
      <CourtField />
      <CoachField name="coach" label={t('fields.coach')} />
      {hasPlayersField && <PlayersField name="players" label={t('fields.players')} />}
    </>
  );
}
