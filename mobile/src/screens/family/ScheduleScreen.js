import { useTranslation } from 'react-i18next';
import { FamilyTabScreen } from '../../features/family/FamilyTabScreen';
import { useSchedulePrefetch } from '../../features/schedule/hooks';
import { PlayerSchedule } from '../../features/schedule/PlayerSchedule';
import { useTrainingPrefetch } from '../../features/training/useTrainingPrefetch';

/** The route param `sessionId` is the session whose sheet is open. */
export function ScheduleScreen({ navigation, route }) {
  const { t } = useTranslation('tabs');
  useSchedulePrefetch();
  useTrainingPrefetch();

  return (
    <FamilyTabScreen title={t('schedule')}>
      {(player) => (
        <PlayerSchedule
          player={player}
          openSessionId={route.params?.sessionId}
          onOpenSession={(sessionId) => navigation.setParams({ sessionId })}
          onCloseSession={() => navigation.setParams({ sessionId: undefined })}
        />
      )}
    </FamilyTabScreen>
  );
}
