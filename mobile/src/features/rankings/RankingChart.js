import { getRankingChartScale } from '@tamis/domain';
import dayjs from 'dayjs';
import { useId } from 'react';
import { useTranslation } from 'react-i18next';
import { Circle, Defs, Line, LinearGradient, Polygon, Polyline, Stop } from 'react-native-svg';
import { Chart } from '../../components/Chart';
import { useIsNarrowScreen } from '../../components/useIsNarrowScreen';
import { useTheme } from '../../theme';
import { formatDate, formatShortDate, formatShortMonth } from '../../utils/dates';
import { formatPoints, formatRankingLabel } from './formatters';

const MAX_DOT_COUNT = 13;
const DATE_FORMATTERS_BY_UNIT = {
  day: formatShortDate,
  month: formatShortMonth,
  year: (date) => dayjs(date).format('YYYY'),
};

function formatSummary(t, points) {
  const highestY = Math.max(...points.map((point) => point.y));
  return t('chartSummary', {
    count: points.length,
    firstRanking: formatRankingLabel(points[0].ranking),
    firstDate: formatDate(points[0].date),
    lastRanking: formatRankingLabel(points.at(-1).ranking),
    lastDate: formatDate(points.at(-1).date),
    bestRanking: formatRankingLabel(points.find((point) => point.y === highestY).ranking),
  });
}

function getTooltip(entry) {
  return {
    title: [formatRankingLabel(entry.ranking), formatPoints(entry)].filter(Boolean).join(' · '),
    subtitle: formatDate(entry.date),
  };
}

/** `entries` has at least one ranking entry, oldest first. */
export function RankingChart({ entries }) {
  const { t } = useTranslation('rankings');
  const maxDateTickCount = useIsNarrowScreen() ? 5 : 6;
  const { points, rankingTicks, dateTicks } = getRankingChartScale(entries, { maxDateTickCount });

  return (
    <Chart
      summary={formatSummary(t, points)}
      points={points}
      xTicks={dateTicks.map(({ x, date, unit }) => ({
        x,
        label: DATE_FORMATTERS_BY_UNIT[unit](date),
      }))}
      yTicks={rankingTicks.map(({ y, ranking }) => ({ y, label: formatRankingLabel(ranking) }))}
      getTooltip={getTooltip}
    >
      {(plot) => <RankingCurve points={points} {...plot} />}
    </Chart>
  );
}

function RankingCurve({ points, selectedPoint, toX, toY }) {
  const { colors } = useTheme();
  const gradientId = useId();
  const curve = points.map(({ x, y }) => `${toX(x)},${toY(y)}`).join(' ');
  const area = `${toX(points[0].x)},${toY(0)} ${curve} ${toX(points.at(-1).x)},${toY(0)}`;
  const markedPoint = selectedPoint ?? points.at(-1);
  const markerX = toX(markedPoint.x);
  const markerY = toY(markedPoint.y);

  return (
    <>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={colors.primary} stopOpacity={0.24} />
          <Stop offset="1" stopColor={colors.primary} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      {points.length > 1 && (
        <>
          <Polygon points={area} fill={`url(#${gradientId})`} />
          <Polyline
            points={curve}
            fill="none"
            stroke={colors.link}
            strokeWidth={3}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </>
      )}
      {points.length <= MAX_DOT_COUNT &&
        points.map(({ id, x, y }) => <Circle key={id} cx={toX(x)} cy={toY(y)} r={3.5} fill={colors.link} />)}
      {(selectedPoint || points.length === 1) && (
        <Line x1={markerX} x2={markerX} y1={markerY} y2={toY(0)} stroke={colors.link} strokeDasharray="3 3" />
      )}
      <Circle cx={markerX} cy={markerY} r={6} fill={colors.accent} stroke={colors.link} strokeWidth={3} />
    </>
  );
}
