import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Repeat from 'lucide-react-native/icons/repeat';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipGroup } from '../../components/ChipGroup';
import { SeriesList } from '../series/SeriesList';
import { resetManagementView, selectManagementView, useManagementViewStore } from './managementView';
import { SessionsByDate } from './SessionsByDate';

/** The organisation's weekly series, or its sessions by date. `header` scrolls away above them. */
export function SessionManagement({ header, search, onSearch }) {
  const { t } = useTranslation('sessions');
  const view = useManagementViewStore((state) => state.view);
  useEffect(() => resetManagementView, []);

  const listHeader = (
    <>
      {header}
      <ChipGroup
        label={t('views.label')}
        options={[
          { value: 'series', label: t('views.series'), icon: Repeat },
          { value: 'dates', label: t('views.dates'), icon: CalendarDays },
        ]}
        value={view}
        onChange={selectManagementView}
      />
    </>
  );

  if (view === 'dates') return <SessionsByDate header={listHeader} />;
  return <SeriesList header={listHeader} search={search} onSearch={onSearch} />;
}
