import { useEffect, useRef, useState } from 'react';
import { ScrollView } from 'react-native';
import { SIZES } from '../../constants/theme';
import { useIsWide } from '../../context/ThemeContext';
import Chip from '../common/Chip';
import Column from '../common/Column';
import IconButton from '../common/IconButton';
import Row from '../common/Row';

/** The tabs wrap on a wide screen. On a phone they scroll, and follow the selection. */
export default function WeekTabs({ weeks, selectedIndex, onSelect, onAdd }) {
  const isWide = useIsWide();
  const scrollRef = useRef(null);
  const [tabOffsets, setTabOffsets] = useState({});
  const selectedOffset = tabOffsets[selectedIndex] ?? 0;

  useEffect(() => {
    scrollRef.current?.scrollTo({ x: Math.max(0, selectedOffset - 2 * SIZES.touchTarget) });
  }, [selectedOffset]);

  function recordOffset(index, { x }) {
    setTabOffsets((offsets) => ({ ...offsets, [index]: x }));
  }

  const tabs = (
    <Row role="tablist" aria-label="Weeks" wrap={isWide}>
      {weeks.map(({ isDeload }, index) => (
        <Chip
          key={index}
          role="tab"
          label={`Week ${index + 1}`}
          aria-label={isDeload ? `Week ${index + 1}, deload` : undefined}
          icon={isDeload ? 'trending-down' : null}
          isSelected={index === selectedIndex}
          onPress={() => onSelect(index)}
          onLayout={({ nativeEvent }) => recordOffset(index, nativeEvent.layout)}
        />
      ))}
    </Row>
  );

  return (
    <Row align="flex-start">
      {isWide ? (
        <Column flex={1}>{tabs}</Column>
      ) : (
        <ScrollView ref={scrollRef} horizontal showsHorizontalScrollIndicator={false}>
          {tabs}
        </ScrollView>
      )}
      <IconButton icon="add" label="Add week" onPress={onAdd} />
    </Row>
  );
}
