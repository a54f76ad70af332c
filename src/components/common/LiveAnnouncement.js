import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

export default function LiveAnnouncement({ announcement }) {
  useEffect(() => {
    if (announcement.text) AccessibilityInfo.announceForAccessibility(announcement.text);
  }, [announcement]);
  return null;
}
