import { useTranslation } from 'react-i18next';
import { Circle, G, Rect, Text as SvgText } from 'react-native-svg';
import { Chart } from '../../components/Chart';
import { typography, useTheme } from '../../theme';
import { formatMinuteCount, formatShortDate } from '../../utils/dates';
import { formatEffortScore, getEffortZone } from './effort';

const HEIGHT = 148;
const BAR_WIDTH = 18;
const MIN_BAR_HEIGHT = 3;
const MARKER_RADIUS = 10;
const MARKER_GAP = 3;
const TICK_UNIT_MINUTES = 30;

// The top of the tallest possible bar, which leaves room for its effort marker.
const MAX_BAR_Y = 0.87;

/** A bar of minutes per week, under a marker of its mean effort. `weeks` comes from `summarizeTrainingWeeks`. */
export function WeeklyChart({ weeks }) {
  const { t } = useTranslation('training');
  const maxMinutes = Math.max(1, ...weeks.map((week) => week.minutes));
  const tickMinutes = Math.ceil(maxMinutes / 2 / TICK_UNIT_MINUTES) * TICK_UNIT_MINUTES;
  const getY = (minutes) => (MAX_BAR_Y * minutes) / (2 * tickMinutes);
  const points = weeks.map((week, index) => ({
    ...week,
    x: (index + 0.5) / weeks.length,
    barY: getY(week.minutes),
    y: getY(week.minutes) + (1 - MAX_BAR_Y),
  }));
  const labelledPoints = points.filter((_point, index) => (weeks.length - index) % 2 === 1);

  function getTooltip({ start_date, minutes, effort }) {
    const duration = formatMinuteCount(minutes);
    return {
      title: effort
        ? t('chart.values', { duration, score: formatEffortScore(effort) })
        : t('chart.logCount', { count: 0 }),
      subtitle: t('chart.week', { date: formatShortDate(start_date) }),
    };
  }

  const descriptions = weeks.map(getTooltip).map(({ title, subtitle }) => `${subtitle}, ${title}.`);

  return (
    <Chart
      summary={[t('chart.summary', { count: weeks.length }), ...descriptions.reverse()].join(' ')}
      height={HEIGHT}
      points={points}
      xTicks={labelledPoints.map(({ x, start_date }) => ({ x, label: formatShortDate(start_date) }))}
      yTicks={[0, tickMinutes, 2 * tickMinutes].map((minutes) => ({
        y: getY(minutes),
        label: minutes === 0 ? '0' : formatMinuteCount(minutes),
      }))}
      getTooltip={getTooltip}
    >
      {({ selectedPoint = points.at(-1), ...plot }) =>
        points.map((point) => (
          <WeekBar key={point.start_date} point={point} isHighlighted={point === selectedPoint} {...plot} />
        ))
      }
    </Chart>
  );
}

function WeekBar({ point, isHighlighted, toX, toY }) {
  const { colors } = useTheme();
  const centerX = toX(point.x);
  const height = Math.max(toY(0) - toY(point.barY), MIN_BAR_HEIGHT);
  const top = toY(0) - height;

  return (
    <G>
      <Rect
        x={centerX - BAR_WIDTH / 2}
        y={top}
        width={BAR_WIDTH}
        height={height}
        rx={Math.min(5, height / 2)}
        fill={colors.primary}
        fillOpacity={isHighlighted ? 1 : 0.5}
      />
      {point.effort !== null && (
        <EffortMarker effort={point.effort} x={centerX} y={top - MARKER_GAP - MARKER_RADIUS} />
      )}
    </G>
  );
}

function EffortMarker({ effort, x, y }) {
  const { foreground, background } = useTheme().colors.tones[getEffortZone(effort).tone];
  const { fontFamily, fontSize } = typography.micro;

  return (
    <G>
      <Circle cx={x} cy={y} r={MARKER_RADIUS} fill={background} stroke={foreground} />
      <SvgText
        x={x}
        y={y + 4}
        textAnchor="middle"
        fontFamily={fontFamily}
        fontSize={fontSize}
        fill={foreground}
      >
        {Math.round(effort)}
      </SvgText>
    </G>
  );
}
