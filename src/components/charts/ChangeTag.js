import Tag from '../common/Tag';

/** The change between two values. Its colour is neutral, since a fall can be the goal. */
export default function ChangeTag({ firstValue, lastValue, formatValue }) {
  if (formatValue(firstValue) === formatValue(lastValue)) {
    return <Tag label="No change" icon="remove" tone="secondary" />;
  }
  const isIncrease = lastValue > firstValue;
  const sign = isIncrease ? '+' : '−';
  const difference = Math.abs(lastValue - firstValue);
  const percentText =
    firstValue > 0 ? ` (${sign}${Math.round((difference / firstValue) * 1000) / 10}%)` : '';
  return (
    <Tag
      label={`${sign}${formatValue(difference)}${percentText}`}
      icon={isIncrease ? 'trending-up' : 'trending-down'}
    />
  );
}
