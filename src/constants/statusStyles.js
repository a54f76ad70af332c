export const STATUS_STYLES = {
  trainedToday: { tone: 'success', icon: 'checkmark-circle' },
  onTrack: { tone: 'info', icon: 'trending-up' },
  behind: { tone: 'danger', icon: 'alert-circle' },
  noProgram: { tone: 'secondary', icon: 'remove-circle-outline' },
};

/** How a scheduled workout's `mark` is shown. */
export const MARK_STYLES = {
  done: { label: 'Done', tone: 'success', icon: 'checkmark-circle' },
  missed: { label: 'Missed', tone: 'danger', icon: 'close-circle' },
  unfinished: { label: 'Not finished', tone: 'warning', icon: 'time' },
  upcoming: { label: 'Planned', tone: 'primary', icon: 'ellipse-outline' },
};
