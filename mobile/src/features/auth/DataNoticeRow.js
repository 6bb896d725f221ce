import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { spacing } from '../../theme';

const SECTION_KEYS = ['controller', 'accountData', 'playerData', 'readers', 'device', 'retention', 'rights'];

/** A list row that opens the data notice. */
export function DataNoticeRow({ organisationName }) {
  const { t } = useTranslation('dataNotice');
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        leading={<IconTile icon={ShieldCheck} />}
        title={t('title')}
        subtitle={t('summary')}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} title={t('title')} onClose={() => setIsOpen(false)}>
        {SECTION_KEYS.map((key) => (
          <NoticeSection key={key} title={t(`${key}.title`)} body={t(`${key}.body`, { organisationName })} />
        ))}
      </Sheet>
    </>
  );
}

/** A `body` of several lines becomes a bulleted list. */
function NoticeSection({ title, body }) {
  const lines = body.split('\n');
  return (
    <View style={styles.section}>
      <Text role="heading" variant="bodyStrong">
        {title}
      </Text>
      {lines.map((line) => (
        <View key={line} style={styles.line}>
          {lines.length > 1 && (
            <Text aria-hidden tone="link">
              •
            </Text>
          )}
          <Text tone="secondary" style={styles.lineText}>
            {line}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.xs, marginBottom: spacing.xs },
  line: { flexDirection: 'row', gap: spacing.sm },
  lineText: { flex: 1 },
});
