// What Review tells the trainer about a line that the photo reader is unsure of.

export const HARD_TO_READ = 'This line was hard to read. Check it against the photo';
export const FAINT_NUMBER = 'Check these numbers against the photo';
export const CUT_OFF = 'This line touches the edge of the photo. Check that none of it is missing';
export const CROSSES_COLUMNS = 'This line runs into the next column. Check it against the photo';
export const MISALIGNED_ROW = 'Check that these numbers belong to this exercise';
export const MISSING_CELL = 'A number may be missing. Check this row against the photo';
export const MISSING_SET_COUNT = 'The number of sets may be missing. Check it against the photo';
export const UNCLEAR_HEADER = "The table's headings were hard to read. Check this row";
export const SCREEN_TEXT = "This looks like the phone's own labels, not part of the program";

export function createCheckReason(text) {
  return `Check "${text}" against the photo`;
}
