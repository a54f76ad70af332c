import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';

/** A view that a screen reader announces, as `spokenText`, when it appears or changes. */
export default function AlertRegion({ spokenText, ...viewProps }) {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(spokenText);
  }, [spokenText]);
  return <View role="alert" {...viewProps} />;
}
