import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';

/** A view that a screen reader announces, as `spokenText`, when it appears or changes. */
export default function AlertRegion({ spokenText, ...viewProps }) {
  useEffect(() => {
    // Queued, so that the title of a new screen does not cut it off. A browser uses the role.
    AccessibilityInfo.announceForAccessibilityWithOptions?.(spokenText, { queue: true });
  }, [spokenText]);
  return <View role="alert" {...viewProps} />;
}
