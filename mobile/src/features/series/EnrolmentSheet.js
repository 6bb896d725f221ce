import { useNavigation } from '@react-navigation/native';
import Repeat from 'lucide-react-native/icons/repeat';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { IconTile } from '../../components/IconTile';
import { SelectSheet } from '../../components/SelectSheet';
import { reportOutcome } from '../../components/toast';
import { formatSeriesSlot } from './formatters';
import { useEnrolPlayer, useSeriesList } from './hooks';

/** Adds `player` to the chosen series, from its next session on. Mount it only while it is open. */
export function EnrolmentSheet({ player, onClose }) {
  const { t } = useTranslation('series');
  const navigation = useNavigation();
  const [search, setSearch] = useState('');
  const seriesQuery = useSeriesList(search);
  const enrolPlayer = useEnrolPlayer(player.id);
  const otherSeries = seriesQuery.data?.filter(({ player_ids }) => !player_ids.includes(player.id));

  function openSeriesForm() {
    onClose();
    navigation.navigate('NewSeries');
  }

  async function saveEnrolment({ id, title }) {
    await reportOutcome(enrolPlayer.mutateAsync(id), t('enrolment.done', { name: player.first_name, title }));
  }

  return (
    <SelectSheet
      isOpen
      title={t('enrolment.title')}
      query={{ ...seriesQuery, data: otherSeries }}
      getLabel={(series) => series.title}
      getDescription={formatSeriesSlot}
      renderLeading={() => <IconTile icon={Repeat} />}
      empty={
        <EmptyState
          icon={Repeat}
          title={t('picker.emptyTitle')}
          message={t('picker.emptyMessage')}
          actionLabel={t('new.title')}
          onAction={openSeriesForm}
        />
      }
      onSearch={setSearch}
      onChange={saveEnrolment}
      onClose={onClose}
    />
  );
}
