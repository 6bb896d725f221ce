import { useNavigation } from '@react-navigation/native';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Mail from 'lucide-react-native/icons/mail';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { useIsNarrowScreen } from '../../components/useIsNarrowScreen';
import { useAccount } from '../../services/accountStore';
import { spacing } from '../../theme';
import { useSetupProgress } from './hooks';
import { listSetupSteps } from './steps';

/** The remaining set-up steps, collapsed to the next one on a narrow screen. Renders nothing without any. */
export function SetupChecklist({ onShowUnlinkedPlayers }) {
  const { t } = useTranslation('setup');
  const navigation = useNavigation();
  const isNarrowScreen = useIsNarrowScreen();
  const [isExpanded, setIsExpanded] = useState(false);
  const { organisation } = useAccount();
  const { data: progress } = useSetupProgress();
  const steps = progress ? listSetupSteps(progress, organisation.type) : [];
  const remainingSteps = steps.filter((step) => !step.isDone);
  const isCollapsible = isNarrowScreen && remainingSteps.length > 1;
  const listedSteps = isCollapsible && !isExpanded ? remainingSteps.slice(0, 1) : remainingSteps;
  const doneCount = steps.length - remainingSteps.length;

  if (remainingSteps.length === 0) return null;

  const actionsByStep = {
    coaches: { icon: UserRoundPlus, onPress: () => navigation.navigate('NewAccount', { role: 'coach' }) },
    players: { icon: UsersRound, onPress: () => navigation.navigate('PlayerImport') },
    sharedPlayers: { icon: UsersRound, onPress: () => navigation.navigate('NewPlayer') },
    sessions: { icon: CalendarPlus, onPress: () => navigation.navigate('NewSeries') },
    families: {
      icon: Mail,
      onPress:
        progress.unlinked_player_count > 0 ? onShowUnlinkedPlayers : () => navigation.navigate('NewAccount'),
    },
    invitations: { icon: Mail, onPress: () => navigation.navigate('Invitations') },
    activations: { icon: Mail, onPress: () => navigation.navigate('Invitations') },
  };

  return (
    <Card style={styles.card}>
      <View style={styles.titleRow}>
        <Text role="heading" variant="bodyStrong" style={styles.title}>
          {t('title')}
        </Text>
        <Text variant="caption" tone="secondary" isTabular>
          {t('progress', { doneCount, stepCount: steps.length })}
        </Text>
        {isCollapsible && (
          <IconButton
            icon={isExpanded ? ChevronUp : ChevronDown}
            variant="plain"
            label={t('allSteps')}
            aria-expanded={isExpanded}
            style={styles.toggle}
            onPress={() => setIsExpanded(!isExpanded)}
          />
        )}
      </View>
      <ProgressBar label={t('title')} value={doneCount} max={steps.length} />
      <View>
        {listedSteps.map(({ name, count }) => (
          <ListRow
            key={name}
            leading={<IconTile icon={actionsByStep[name].icon} />}
            title={t(`steps.${name}.title`)}
            subtitle={t(`steps.${name}.detail`, { count })}
            onPress={actionsByStep[name].onPress}
          />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.xs },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginBottom: spacing.sm },
  title: { flex: 1 },
  toggle: { margin: -spacing.md },
});
