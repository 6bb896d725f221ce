import { useNavigation } from '@react-navigation/native';
import { addQuarters, getQuarter } from '@tamis/domain';
import Target from 'lucide-react-native/icons/target';
import { useTranslation } from 'react-i18next';
import { getTodayDate } from '../../utils/dates';
import { QuarterButton } from '../quarters/QuarterButton';
import { useOwnObjectives } from './hooks';

const QUARTER_OFFSETS = [-1, 0, 1];

export function SetObjectivesButton({ player }) {
  const { t } = useTranslation('objectives');
  const navigation = useNavigation();
  const objectives = useOwnObjectives(player.id).data ?? [];
  const currentQuarter = getQuarter(getTodayDate());

  function describeQuarter(quarter) {
    const objective = objectives.find((record) => record.quarter === quarter);
    const descriptionParts = [
      quarter === currentQuarter && t('quarters:current'),
      objective && t('itemCount', { count: objective.items.length }),
    ];
    return descriptionParts.filter(Boolean).join(' · ');
  }

  return (
    <QuarterButton
      icon={Target}
      title={t('set')}
      quarters={QUARTER_OFFSETS.map((offset) => addQuarters(currentQuarter, offset))}
      getDescription={describeQuarter}
      onSelect={(quarter) => navigation.navigate('EditObjectives', { playerId: player.id, quarter })}
    />
  );
}
