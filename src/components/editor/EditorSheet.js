import DayMenu from './DayMenu';
import DaySheet from './DaySheet';
import DetailsSheet from './DetailsSheet';
import MoveDayMenu from './MoveDayMenu';
import MoveSlotMenu from './MoveSlotMenu';
import RepeatWeekSheet from './RepeatWeekSheet';
import SlotMenu from './SlotMenu';
import SlotSheet from './SlotSheet';
import WeekMenu from './WeekMenu';
import WeekNotesSheet from './WeekNotesSheet';

const SHEETS_BY_NAME = {
  details: DetailsSheet,
  weekMenu: WeekMenu,
  weekNotes: WeekNotesSheet,
  repeatWeek: RepeatWeekSheet,
  day: DaySheet,
  dayMenu: DayMenu,
  moveDay: MoveDayMenu,
  slot: SlotSheet,
  slotMenu: SlotMenu,
  moveSlot: MoveSlotMenu,
};

/** The sheet that `onOpen(name, { day, slot })` asked for. */
export default function EditorSheet({ name, ...sheetProps }) {
  const Sheet = SHEETS_BY_NAME[name];
  return <Sheet {...sheetProps} />;
}
