import { createSlice } from '@reduxjs/toolkit';

/** The signed-in user's outbox items, oldest first. `createOutbox` is the only writer. */
export const outboxSlice = createSlice({
  name: 'outbox',
  initialState: [],
  reducers: {
    setOutboxItems: (state, { payload: items }) => items,
  },
});

export const { setOutboxItems } = outboxSlice.actions;
