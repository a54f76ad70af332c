import { combineSlices, configureStore } from '@reduxjs/toolkit';
import { authSlice } from './authSlice';
import { runAfterNextPaint } from './deferNotification';
import { outboxSlice } from './outboxSlice';
import { storedStateSlice } from './storedStateSlice';

export function createStore() {
  return configureStore({
    reducer: combineSlices(authSlice, outboxSlice, storedStateSlice),
    // Both checks traverse the whole state, which can hold a program of 600 exercises.
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({ immutableCheck: false, serializableCheck: false }),
    enhancers: (getDefaultEnhancers) =>
      getDefaultEnhancers({
        autoBatch: { type: 'callback', queueNotification: runAfterNextPaint },
      }),
  });
}
