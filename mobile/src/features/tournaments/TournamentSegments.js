import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useIsNarrowScreen } from '../../components/useIsNarrowScreen';
import { useAudience } from '../../services/accountStore';

/** Switches the route param `segment` among `segments`: `callUps`, `programme` or `catalogue`. */
export function TournamentSegments({ segments, value, countsBySegment = {} }) {
  const { t } = useTranslation('tournaments');
  const navigation = useNavigation();
  const audience = useAudience();
  const isNarrowScreen = useIsNarrowScreen();

  function formatLabel(segment) {
    const label = t(`segments.${segment}`, { context: isNarrowScreen ? undefined : audience });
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
