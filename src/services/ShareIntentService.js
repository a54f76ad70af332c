import { getSharedText } from '@chalkpost/domain/review/pendingImports';
import { addEventListener, clearInitialURL, getLinkingURL } from 'expo-linking';
import { useShareIntent } from 'expo-share-intent';
import { useEffect, useEffectEvent } from 'react';

function useShareSheetText(onText) {
  const { shareIntent, resetShareIntent } = useShareIntent({ resetOnBackground: false });
  const consumeText = useEffectEvent((text) => {
    onText(text);
    resetShareIntent();
  });
  useEffect(() => {
    if (shareIntent.text) consumeText(shareIntent.text);
  }, [shareIntent.text]);
}

function useShareLinkText(onText) {
  const consumeUrl = useEffectEvent((url) => {
    const text = getSharedText(url);
    if (!text) return;
    onText(text);
    // Otherwise the link would be read again when the next user signs in.
    clearInitialURL();
  });
  useEffect(() => {
    consumeUrl(getLinkingURL());
    const subscription = addEventListener('url', ({ url }) => consumeUrl(url));
    return () => subscription.remove();
  }, []);
}

/** Calls `onText(text)` for each text from the system's share sheet or a share link. */
export function useSharedText(onText) {
  useShareSheetText(onText);
  useShareLinkText(onText);
}
