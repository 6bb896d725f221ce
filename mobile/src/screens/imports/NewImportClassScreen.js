import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RecordFormLoader } from '../../components/form/RecordFormLoader';
import { guessClassSlot } from '../../features/imports/classSlot';
import { assignCreatedSeries } from '../../features/imports/draft';
import { useSeriesList } from '../../features/series/hooks';
import { NewSeriesForm } from '../../features/series/NewSeriesForm';
import { getDefaultPeriod, toSeriesValues } from '../../features/series/seriesValues';
import { getTodayDate } from '../../utils/dates';

/** Creates a series for each of `titles`. Each form keeps the coach, court and dates of the previous one. */
export function NewImportClassScreen({ navigation, route }) {
  const { t } = useTranslation('imports');
  const { titles } = route.params;
  const seriesListQuery = useSeriesList();
  const [index, setIndex] = useState(0);
  const [previousValues, setPreviousValues] = useState(null);
  const title = titles[index];
  const isLast = index === titles.length - 1;

  function showNextClass(series) {
    if (isLast) {
      navigation.goBack();
      return;
    }
    setPreviousValues({ ...toSeriesValues(series), start_date: series.start_date });
    setIndex(index + 1);
  }

  return (
    <RecordFormLoader query={seriesListQuery} title={t('series:new.title')}>
      {(otherSeries) => (
        <NewSeriesForm
          key={index}
          initialValues={{
            ...(previousValues ?? getDefaultPeriod(getTodayDate(), otherSeries)),
            ...guessClassSlot(title),
            title,
          }}
          hasPlayersField={false}
          subtitle={
            titles.length > 1 && t('classes.progress', { position: index + 1, totalCount: titles.length })
          }
          submitLabel={isLast ? t('series:new.submit') : t('classes.createAndContinue')}
          onCreate={(series) => assignCreatedSeries(title, series)}
          onSuccess={showNextClass}
        />
      )}
    </RecordFormLoader>
  );
}
