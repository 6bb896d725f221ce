import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { Badge } from '../../components/Badge';
import { HeroCard } from '../../components/HeroCard';
import { RecordTitle } from '../../components/RecordTitle';
import { Text } from '../../components/Text';
import { spacing } from '../../theme';
import { formatEmail } from '../accounts/formatters';

export function IdentityCard({ account }) {
  const { t } = useTranslation();
  return (
    <HeroCard>
      <View style={styles.identity}>
        <Avatar name={account.display_name} size={56} />
        <View style={styles.names}>
          <RecordTitle tone="onHero">{account.display_name}</RecordTitle>
          <Badge tone="accent" label={t(`roles.${account.role}`)} />
        </View>
      </View>
      <Text variant="bodyStrong" tone="onHero">
        {account.organisation.name}
      </Text>
      <Text variant="caption" tone="onHeroSecondary">
        {formatEmail(account.email)}
      </Text>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, marginBottom: spacing.sm },
  names: { flex: 1, gap: spacing.xs },
});
