import { SHOULD_AUTOBATCH } from '@reduxjs/toolkit';

export function runAfterNextPaint(callback) {
  requestAnimationFrame(() => setTimeout(callback));
}

/**
 * Marks `action` to change the state at once but notify subscribers after the next paint, so that
 * a tick does not wait for the rest of its screen to render.
 */
export function deferNotification(action) {
  return { ...action, meta: { [SHOULD_AUTOBATCH]: true } };
}
