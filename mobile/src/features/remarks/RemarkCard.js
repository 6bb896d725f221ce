import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { spacing } from '../../theme';
import { OrganisationLabel } from '../organisations/OrganisationLabel';
import { RemarkActionsButton } from './RemarkActionsButton';

export function RemarkCard({ remark, remarks, player, permissions }) {
  const { t } = useTranslation('remarks');
  const authorName = remark.author_name ?? t('formerAuthor');

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Avatar name={authorName} size={36} />
        <View style={styles.author}>
          <Text variant="bodyStrong">{authorName}</Text>
          <OrganisationLabel record={remark} records={remarks} />
        </View>
        <RemarkActionsButton
          key={remark.id}
          remark={remark}
          player={player}
          permissions={permissions}
          style={styles.menu}
        />
      </View>
      <Text selectable>{remark.body}</Text>
      {remark.edited_at && (
        <Text variant="caption" tone="secondary">
          {t('edited')}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingTop: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  author: { flex: 1 },
  menu: { marginHorizontal: -spacing.md, marginVertical: -spacing.xs },
});
