import { createElement, useEffect, useEffectEvent } from 'react';

/** Unlike the preset's mock, it reports the dismissal for which ActionSheet waits on iOS. */
export default function MockModal({ visible = true, onDismiss, children }) {
  const reportDismissal = useEffectEvent(() => onDismiss());
  useEffect(() => {
    if (!visible) reportDismissal();
  }, [visible]);
  return visible ? createElement('Modal', null, children) : null;
}
