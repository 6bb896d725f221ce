import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import Trophy from 'lucide-react-native/icons/trophy';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../../components/IconTile';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { Text } from '../../components/Text';
import { formatNumber } from '../../utils/numbers';

const SECTIONS = [
  { name: 'sessions', icon: CalendarDays, subjects: ['profile', 'groups', 'sessions', 'attachments'] },
  {
    name: 'progress',
    icon: TrendingUp,
    subjects: ['rankings', 'results', 'remarks', 'objectives', 'reviews'],
  },
  { name: 'media', icon: Clapperboard, subjects: ['media'] },
  {
    name: 'programmes',
    icon: Trophy,
    subjects: ['tournaments', 'call_ups', 'physical_programmes', 'training_logs'],
  },
  { name: 'messages', icon: MessageCircle, subjects: ['messages', 'announcements'] },
  { name: 'medical', icon: Stethoscope, subjects: ['medical'] },
];

export function ExportContents({ recordCounts }) {
  const { t } = useTranslation('dataExport');

  return (
    <>
      <SectionHeader title={t('contents')} />
      <ListGroup>
        {SECTIONS.map(({ name, icon, subjects }) => (
          <ListRow
            key={name}
            accessible
            leading={<IconTile icon={icon} />}
            title={t(`sections.${name}.title`)}
            subtitle={t(`sections.${name}.detail`)}
            trailing={
              <Text variant="label" tone="secondary" isTabular>
                {formatNumber(subjects.reduce((count, subject) => count + recordCounts[subject], 0))}
              </Text>
            }
          />
        ))}
      </ListGroup>
    </>
  );
}
