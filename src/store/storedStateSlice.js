import { createSlice } from '@reduxjs/toolkit';

/** Mirrors the drafts and preferences in device storage, so that screens read them synchronously. */
export const storedStateSlice = createSlice({
  name: 'storedState',
  initialState: { device: {}, user: {} },
  reducers: {
    loadStoredState(state, { payload: { scope, entries } }) {
      state[scope] = Object.fromEntries(entries);
    },
    setStoredValue(state, { payload: { scope, key, value } }) {
      state[scope][key] = value;
    },
  },
});

export const { loadStoredState, setStoredValue } = storedStateSlice.actions;
