import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useAudience } from '../../services/accountStore';

/** Switches the route param `segment` among `segments`: `callUps`, `programme` or `catalogue`. */
export function TournamentSegments({ segments, value, countsBySegment = {} }) {
  const { t } = useTranslation('tournaments');
  const navigation = useNavigation();
  const audience = useAudience();

  function formatLabel(segment) {
    const label = t(`segments.${segment}`, { context: audience });
    return countsBySegment[segment] ? `${label} (${countsBySegment[segment]})` : label;
  }

  return (
    <SegmentedControl
      label={t('segmentsLabel')}
      options={segments.map((segment) => ({ value: segment, label: formatLabel(segment) }))}
      value={value}
      onChange={(segment) => navigation.setParams({ segment })}
    />
  );
}
