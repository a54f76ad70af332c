import { createSlice } from '@reduxjs/toolkit';

export const authSlice = createSlice({
  name: 'auth',
  initialState: { isRestored: false, userId: null },
  reducers: {
    setUserId: (state, { payload: userId }) => ({ isRestored: true, userId }),
  },
});

export const { setUserId } = authSlice.actions;
