import { countDaysBetween, getWeekStartDate } from '@tamis/domain';
import { useTranslation } from 'react-i18next';
import { Rect } from 'react-native-svg';
import { Chart } from '../../components/Chart';
import { useTheme } from '../../theme';
import { formatShortDate } from '../../utils/dates';
import { formatRate } from '../../utils/numbers';

const TICK_RATES = [0, 50, 100];
const MAX_BAR_WIDTH = 26;
const MIN_BAR_HEIGHT = 3;
const BAR_WIDTH_RATIO = 0.66;
const MIN_LABEL_DISTANCE = 0.28;

function selectLabelledPoints(points) {
  const labelledPoints = [points[0]];
  for (const point of points) {
    if (point.x - labelledPoints.at(-1).x >= MIN_LABEL_DISTANCE) labelledPoints.push(point);
  }
  return labelledPoints;
}

/** A bar for each of the overview's `weeks`, of which there is at least one. A week without marks is a gap. */
export function AttendanceChart({ overview: { weeks, from, to } }) {
  const { t } = useTranslation('overview');
  const { colors } = useTheme();
  const getWeekIndex = (date) => countDaysBetween(getWeekStartDate(from), getWeekStartDate(date)) / 7;
  const weekCount = getWeekIndex(to) + 1;
  const points = weeks.map((week) => ({
    ...week,
    x: (getWeekIndex(week.start_date) + 0.5) / weekCount,
    y: week.attendance_rate / 100,
  }));

  function getTooltip({ start_date, attendance_rate }) {
    return {
      title: formatRate(attendance_rate),
      subtitle: t('weeks.week', { date: formatShortDate(start_date) }),
    };
  }

  function renderBars({ toX, toY, selectedPoint = points.at(-1) }) {
    const width = Math.min((toX(1 / weekCount) - toX(0)) * BAR_WIDTH_RATIO, MAX_BAR_WIDTH);
    return points.map((point) => {
      const height = Math.max(toY(0) - toY(point.y), MIN_BAR_HEIGHT);
      return (
        <Rect
          key={point.start_date}
          x={toX(point.x) - width / 2}
          y={toY(0) - height}
          width={width}
          height={height}
          rx={width / 4}
          fill={colors.primary}
          fillOpacity={point === selectedPoint ? 1 : 0.5}
        />
      );
    });
  }

  const descriptions = weeks.map(getTooltip).map(({ title, subtitle }) => `${subtitle}, ${title}.`);

  return (
    <Chart
      summary={descriptions.reverse().join(' ')}
      points={points}
      xTicks={selectLabelledPoints(points).map(({ x, start_date }) => ({
        x,
        label: formatShortDate(start_date),
      }))}
      yTicks={TICK_RATES.map((rate) => ({ y: rate / 100, label: formatRate(rate) }))}
      getTooltip={getTooltip}
    >
      {renderBars}
    </Chart>
  );
}
