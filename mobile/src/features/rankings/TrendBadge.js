import dayjs from 'dayjs';
import ArrowDownRight from 'lucide-react-native/icons/arrow-down-right';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import Equal from 'lucide-react-native/icons/equal';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';
import { getTodayDate } from '../../utils/dates';

const APPEARANCES_BY_SIGN = {
  1: { direction: 'up', tone: 'success', icon: ArrowUpRight },
  0: { direction: 'level', tone: 'neutral', icon: Equal },
  '-1': { direction: 'down', tone: 'warning', icon: ArrowDownRight },
};

// Omits the year if `date` is less than 12 calendar months ago.
function formatPastMonth(date) {
  const isRecent = dayjs(date).add(1, 'year').isAfter(getTodayDate(), 'month');
  return dayjs(date).format(isRecent ? 'MMMM' : 'MMM YYYY');
}

/** "Up 4", or "Up 4 since March" with `sinceDate`. */
export function TrendBadge({ stepCount, sinceDate }) {
  const { t } = useTranslation('rankings');
  const { direction, tone, icon } = APPEARANCES_BY_SIGN[Math.sign(stepCount)];
  const steps = Math.abs(stepCount);
  const label = sinceDate
    ? t(`trendSince.${direction}`, { steps, month: formatPastMonth(sinceDate) })
    : t(`trend.${direction}`, { steps });

  return <Badge tone={tone} icon={icon} label={label} />;
}
