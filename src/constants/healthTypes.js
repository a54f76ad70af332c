/** `maxGapDays` is the longest interval between two values that a chart joins with a line. */
export const HEALTH_TYPE_DETAILS = {
  steps: { label: 'Steps', icon: 'footsteps-outline', description: 'Daily total', maxGapDays: 1 },
  weight: {
    label: 'Weight',
    icon: 'scale-outline',
    description: 'Last weigh-in of the day',
    maxGapDays: 14,
  },
  heartRate: {
    label: 'Heart rate',
    icon: 'heart-outline',
    description: 'Daily average',
    maxGapDays: 1,
  },
  sleep: { label: 'Sleep', icon: 'moon-outline', description: 'Hours a night', maxGapDays: 1 },
};
