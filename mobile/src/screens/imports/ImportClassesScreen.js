import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Minus from 'lucide-react-native/icons/minus';
import Repeat from 'lucide-react-native/icons/repeat';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet } from '../../components/ActionSheet';
import { Button } from '../../components/Button';
import { QueryList } from '../../components/QueryList';
import { Screen } from '../../components/Screen';
import { chooseClassSeries } from '../../features/imports/draft';
import { useImportPreview } from '../../features/imports/hooks';
import { ImportClassRow } from '../../features/imports/ImportClassRow';
import { isClassPending } from '../../features/imports/previewLists';
import { SeriesChoiceSheet } from '../../features/imports/SeriesChoiceSheet';
import { useSeriesList } from '../../features/series/hooks';

export function ImportClassesScreen({ navigation }) {
  const { t } = useTranslation('imports');
  const previewQuery = useImportPreview();
  const { data: seriesList } = useSeriesList();
  const [selectedClass, setSelectedClass] = useState(null);
  const [classToMatch, setClassToMatch] = useState(null);
  const classes = previewQuery.data?.classes ?? [];
  const unknownTitles = classes.filter(({ status }) => status === 'unknown').map(({ title }) => title);

  const actions = [
    selectedClass?.series_ids.length === 0 && {
      label: t('classes.create', { count: 1 }),
      icon: CalendarPlus,
      onPress: () => navigation.navigate('NewImportClass', { titles: [selectedClass.title] }),
    },
    seriesList?.length !== 0 && {
      label: t('classes.choose'),
      icon: Repeat,
      onPress: () => setClassToMatch(selectedClass),
    },
    selectedClass?.status !== 'ignored' && {
      label: t('classes.ignore'),
      icon: Minus,
      onPress: () => chooseClassSeries(selectedClass.title, []),
    },
  ];
  const footer =
    unknownTitles.length > 0 ? (
      <Button
        icon={CalendarPlus}
        label={t('classes.create', { count: unknownTitles.length })}
        isLoading={previewQuery.isFetching}
        onPress={() => navigation.navigate('NewImportClass', { titles: unknownTitles })}
      />
    ) : (
      <Button label={t('showPreview')} onPress={() => navigation.goBack()} />
    );

  return (
    <Screen isNetworkRequired title={t('classes.title')} footer={footer}>
      <QueryList
        query={previewQuery}
        items={[
          ...classes.filter(isClassPending),
          ...classes.filter((fileClass) => !isClassPending(fileClass)),
        ]}
        keyExtractor={({ title }) => title}
        getSectionTitle={(fileClass) =>
          isClassPending(fileClass) ? t('classes.pending') : t('classes.ready')
        }
        renderItem={({ item }) => <ImportClassRow fileClass={item} onPress={() => setSelectedClass(item)} />}
        onRefresh={null}
      />
      <ActionSheet
        isOpen={selectedClass !== null}
        title={selectedClass?.title}
        subtitle={t('counts.players', { count: selectedClass?.player_count })}
        actions={actions}
        onClose={() => setSelectedClass(null)}
      />
      {classToMatch && <SeriesChoiceSheet fileClass={classToMatch} onClose={() => setClassToMatch(null)} />}
    </Screen>
  );
}
