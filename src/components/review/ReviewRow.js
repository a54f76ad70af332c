import { memo } from 'react';
import { View } from 'react-native';
import { RADIUS, SPACING } from '../../constants/theme';
import { createStylesHook } from '../../context/ThemeContext';
import DeloadControl from '../program/DeloadControl';
import DayHeaderRow from './DayHeaderRow';
import FlagCard from './FlagCard';
import NoteRow from './NoteRow';
import SlotRow from './SlotRow';

function renderContent({ preferredUnit, getStrips, onOpen, onResolve, onOwnerChange, ...row }) {
  const { type, owner, flag } = row;
  const handleOpen = () => onOpen(row);
  switch (type) {
    case 'week':
      return <DeloadControl week={owner} onChange={(changes) => onOwnerChange(owner, changes)} />;
    case 'day':
      return <DayHeaderRow day={owner} onPress={handleOpen} />;
    case 'slot':
      return <SlotRow slot={owner} preferredUnit={preferredUnit} onPress={handleOpen} />;
    case 'note':
      return <NoteRow text={row.text} isOnSlot={Boolean(owner.originId)} onPress={handleOpen} />;
    default:
      return (
        <FlagCard
          flag={flag}
          guess={row.guess}
          strips={getStrips(flag.lineNumbers)}
          preferredUnit={preferredUnit}
          onResolve={onResolve}
          onEdit={handleOpen}
        />
      );
  }
}

/**
 * One row of `listReviewRows`, whose fields are separate props so that an unchanged row is not
 * rendered again. The rows of a day together draw one card.
 */
function ReviewRow(props) {
  const styles = useStyles();
  const { type, isInDay, isDayEnd } = props;
  return (
    <View
      style={[isInDay && styles.day, type === 'day' && styles.dayStart, isDayEnd && styles.dayEnd]}
    >
      {renderContent(props)}
    </View>
  );
}

export default memo(ReviewRow);

const useStyles = createStylesHook((colors) => ({
  day: {
    paddingHorizontal: SPACING.sm,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  dayStart: {
    marginTop: SPACING.md,
    paddingTop: SPACING.sm,
    borderTopWidth: 1,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  dayEnd: {
    paddingBottom: SPACING.sm,
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
}));
