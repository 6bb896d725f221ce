import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useAudience } from '../../services/accountStore';

/** Switches the route param `segment` among `segments`: `callUps`, `programme` or `catalogue`. */
export function TournamentSegments({ segments, value }) {
  const { t } = useTranslation('tournaments');
  const navigation = useNavigation();
  const audience = useAudience();

  return (
    <SegmentedControl
      label={t('segmentsLabel')}
      options={segments.map((segment) => ({
        value: segment,
        label: t(`segments.${segment}`, { context: audience }),
      }))}
      value={value}
      onChange={(segment) => navigation.setParams({ segment })}
    />
  );
}
