import { formatRanking } from '@tamis/domain';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Link2 from 'lucide-react-native/icons/link-2';
import Link2Off from 'lucide-react-native/icons/link-2-off';
import Pencil from 'lucide-react-native/icons/pencil';
import Phone from 'lucide-react-native/icons/phone';
import Repeat from 'lucide-react-native/icons/repeat';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { Badge } from '../../components/Badge';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { spacing, useTheme } from '../../theme';
import { formatMediumDate } from '../../utils/dates';
import { formatFullName } from '../../utils/names';
import { formatEmail } from '../accounts/formatters';
import { formatChange, formatIssue, formatRowPosition } from './formatters';

/** One of `row_results`. What a stored player gains stands out. */
export function ResultRow({ row }) {
  const { t, i18n } = useTranslation('imports');
  const isNew = row.status === 'new';
  const name = formatFullName(row);
  const ranking = isNew && row.ranking && formatRanking(row.ranking, i18n.language);
  const contact = [row.emergency_name, row.emergency_phone].filter(Boolean).join(' · ');

  return (
    <View accessible>
      <ListRow
        leading={<Avatar name={name} />}
        title={name}
        subtitle={[formatRowPosition(row), formatMediumDate(row.birth_date), ranking]
          .filter(Boolean)
          .join(' · ')}
      />
      <View style={styles.lines}>
        {row.warnings.map((warning, index) => (
          <DetailLine key={index} icon={TriangleAlert} tone="warning" text={formatIssue(warning)} />
        ))}
        {row.changes.map((change) => (
          <DetailLine key={change.field} icon={Pencil} tone="link" text={formatChange(change)} />
        ))}
        {row.guardians.map((guardian, index) => (
          <GuardianLine key={index} guardian={guardian} isAddition={!isNew && guardian.is_new_link} />
        ))}
        {isNew && row.guardians.length === 0 && <DetailLine icon={Link2Off} text={t('row.noFamily')} />}
        {isNew && contact !== '' && <DetailLine icon={Phone} text={contact} />}
        {row.classes.map((rowClass, index) => (
          <ClassLine key={index} rowClass={rowClass} isAddition={!isNew && rowClass.is_new} />
        ))}
      </View>
    </View>
  );
}

function GuardianLine({ guardian, isAddition }) {
  const { t } = useTranslation('imports');
  const name = guardian.display_name;
  const email = formatEmail(guardian.email);

  if (!isAddition) return <DetailLine icon={Link2} label={name} text={email} />;
  return <DetailLine icon={Link2} tone="link" label={t('row.newLink', { name })} text={email} />;
}

function ClassLine({ rowClass: { title, series_id }, isAddition }) {
  const { t } = useTranslation('imports');

  if (isAddition) return <DetailLine icon={Repeat} tone="link" text={t('row.newClass', { title })} />;
  return <DetailLine icon={Repeat} text={series_id ? title : t('row.pendingClass', { title })} />;
}

/** A row that is left out, with each of its `errors`. */
export function InvalidRow({ row }) {
  const { t } = useTranslation('imports');

  return (
    <View accessible>
      <ListRow
        title={row.player_name ?? t('row.unnamed')}
        figure={<Badge tone="danger" label={formatRowPosition(row)} />}
      />
      <View style={styles.lines}>
        {row.errors.map((error, index) => (
          <DetailLine
            key={index}
            icon={CircleAlert}
            tone="text"
            iconTone="danger"
            label={error.column_name}
            text={formatIssue(error)}
          />
        ))}
      </View>
    </View>
  );
}

function DetailLine({ icon: Icon, tone = 'textSecondary', iconTone = tone, label, text }) {
  const { colors } = useTheme();

  return (
    <View style={styles.line}>
      <View style={styles.icon}>
        <Icon size={15} color={colors[iconTone]} />
      </View>
      <View style={styles.texts}>
        {Boolean(label) && (
          <Text variant="captionStrong" tone={iconTone}>
            {label}
          </Text>
        )}
        <Text variant="caption" tone={tone}>
          {text}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  lines: { gap: 6, marginTop: -spacing.xs, paddingBottom: spacing.md },
  line: { flexDirection: 'row', gap: spacing.sm },
  icon: { paddingTop: 2 },
  texts: { flex: 1 },
});
