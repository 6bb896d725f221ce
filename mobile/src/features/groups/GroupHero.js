import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/Badge';
import { HeroCard } from '../../components/HeroCard';
import { RecordTitle } from '../../components/RecordTitle';
import { Text } from '../../components/Text';
import { useAudience } from '../../services/accountStore';
import { spacing, useTheme } from '../../theme';
import { formatFullName } from '../../utils/names';
import { OrganisationLabel } from '../organisations/OrganisationLabel';
import { PlayerAvatar } from '../players/PlayerAvatar';

/** Says whom the group is about and who sees it. Staff press it to open the player. */
export function GroupHero({ group }) {
  const { t } = useTranslation('groups');
  const { colors } = useTheme();
  const navigation = useNavigation();
  const audience = useAudience();
  const isStaff = audience === 'staff';
  const openPlayer = () => navigation.navigate('Player', { playerId: group.player_id });

  return (
    <HeroCard onPress={isStaff ? openPlayer : undefined}>
      <View style={styles.identity}>
        <PlayerAvatar player={group.player} size={56} />
        <View style={styles.names}>
          <RecordTitle tone="onHero">{formatFullName(group.player)}</RecordTitle>
          <Badge tone="accent" label={t('memberCount', { count: group.members.length })} />
        </View>
        {isStaff && <ChevronRight size={20} color={colors.onHero} />}
      </View>
      {!group.archived_at && (
        <Text variant="caption" tone="onHeroSecondary" style={styles.visibility}>
          {t(`visibility.${audience}`)}
        </Text>
      )}
      <OrganisationLabel record={group} tone="onHeroSecondary" />
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  visibility: { marginTop: spacing.sm },
  names: { flex: 1, gap: spacing.xs },
});
