import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';
import { PlanButton } from '../../features/sessions/PlanButton';
import { SessionManagement } from '../../features/sessions/SessionManagement';

export function SessionsScreen() {
  const { t } = useTranslation('sessions');
  const [search, setSearch] = useState('');

  return (
    <Screen isNetworkRequired title={t('title')} actions={<PlanButton />}>
      <SessionManagement search={search} onSearch={setSearch} />
    </Screen>
  );
}
