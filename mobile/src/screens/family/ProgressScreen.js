import { useTranslation } from 'react-i18next';
import { FamilyTabScreen } from '../../features/family/FamilyTabScreen';
import { PlayerProgress } from '../../features/progress/PlayerProgress';

/** The route param `segment` names the segment that is shown. */
export function ProgressScreen({ navigation, route }) {
  const { t } = useTranslation('tabs');

  return (
    <FamilyTabScreen title={t('progress')}>
      {(player) => (
        <PlayerProgress
          player={player}
          segmentName={route.params?.segment}
          onSegmentChange={(segment) => navigation.setParams({ segment })}
        />
      )}
    </FamilyTabScreen>
  );
}
