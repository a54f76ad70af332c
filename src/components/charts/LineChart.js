import { formatDate } from '@chalkpost/domain/dates';
import { useId, useState } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Defs, G, Line, LinearGradient, Path, Stop } from 'react-native-svg';
import { MAX_BAR_FONT_SCALE, TYPOGRAPHY } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import AppText from '../common/AppText';
import Row from '../common/Row';
import ChartCursor from './ChartCursor';
import { getChartLayout } from './chartLayout';

const HEIGHT = 180;
const MAX_MARKER_COUNT = 20;
const DATE_PATTERN = 'd MMM yyyy';

function describeChart(label, points, formatValue) {
  const describePoint = ({ date, value }) =>
    `${formatValue(value)} on ${formatDate(date, 'd MMMM yyyy')}`;
  if (points.length === 1) return `${label}: ${describePoint(points[0])}.`;
  const values = points.map(({ value }) => value);
  return (
    `${label}: from ${describePoint(points[0])} to ${describePoint(points.at(-1))}. ` +
    `Lowest ${formatValue(Math.min(...values))}, highest ${formatValue(Math.max(...values))}.`
  );
}

/** `points` are `{ date, value }`, oldest first. The line breaks at a gap over `maxGapDays`. */
export default function LineChart({ label, points, formatValue, weightUnit, maxGapDays }) {
  const { colors } = useTheme();
  const gradientId = useId();
  const [width, setWidth] = useState(0);
  if (points.length === 0) return null;

  const layout = getChartLayout({
    points,
    width,
    height: HEIGHT,
    formatValue,
    weightUnit,
    maxGapDays,
  });
  const endDates = [...new Set([points[0].date, points.at(-1).date])];

  function renderSegment({ positions, areaPath, linePath }) {
    const markers = points.length > MAX_MARKER_COUNT ? positions.slice(-1) : positions;
    return (
      <G key={positions[0].dayOffset} stroke={colors.primary} strokeWidth={2.5}>
        <Path d={areaPath} fill={`url(#${gradientId})`} stroke="none" />
        <Path d={linePath} fill="none" strokeLinecap="round" />
        {markers.map(({ x, y }, index) => (
          <Circle key={index} cx={x} cy={y} r={4} fill={colors.card} />
        ))}
      </G>
    );
  }

  return (
    <View
      accessible
      role="img"
      aria-label={describeChart(label, points, formatValue)}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      <Svg width="100%" height={HEIGHT}>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colors.fill} stopOpacity={0.35} />
            <Stop offset="1" stopColor={colors.fill} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        {layout.ticks.map(({ y }) => (
          <Line key={y} x1={layout.left} x2="100%" y1={y} y2={y} stroke={colors.divider} />
        ))}
        {width > 0 && layout.segments.map(renderSegment)}
      </Svg>
      {layout.ticks.map(({ y, text }) => (
        <AppText
          key={y}
          variant="caption"
          tone="secondary"
          allowFontScaling={false}
          style={{ position: 'absolute', top: y - TYPOGRAPHY.caption.lineHeight / 2 }}
        >
          {text}
        </AppText>
      ))}
      <ChartCursor
        positions={layout.segments.flatMap(({ positions }) => positions)}
        width={width}
        height={HEIGHT}
        describePoint={({ date, value }) =>
          `${formatValue(value)} · ${formatDate(date, DATE_PATTERN)}`
        }
      />
      <Row
        justify={endDates.length > 1 ? 'space-between' : 'center'}
        style={{ paddingLeft: layout.left }}
      >
        {endDates.map((date) => (
          <AppText
            key={date}
            variant="caption"
            tone="secondary"
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          >
            {formatDate(date, DATE_PATTERN)}
          </AppText>
        ))}
      </Row>
    </View>
  );
}
