import { useTranslation } from 'react-i18next';
import { ChipGroup } from '../../components/ChipGroup';
import { formatSeason } from './formatters';

/** Takes the result of `useSeasonFilter`. */
export function SeasonFilter({ seasons, season, onChange }) {
  const { t } = useTranslation('statistics');
  const options = [
    { value: undefined, label: t('allSeasons') },
    ...seasons.map((value) => ({ value, label: formatSeason(value) })),
  ];

  if (seasons.length === 0) return null;
  return <ChipGroup isScrollable label={t('season')} options={options} value={season} onChange={onChange} />;
}
