import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const connection = createSlice({
  name: 'connection',
  initialState: { isOnline: true, isLive: false },
  reducers: {
    apiAnswered(state, { payload }: PayloadAction<boolean>) {
      state.isOnline = payload;
    },
    socketChanged(state, { payload }: PayloadAction<boolean>) {
      state.isLive = payload;
    },
  },
  selectors: {
    /** Whether our API answered the last time that it was asked. */
    selectIsOnline: (state) => state.isOnline,
    selectIsLive: (state) => state.isOnline && state.isLive,
  },
});

export const { apiAnswered, socketChanged } = connection.actions;
export const { selectIsOnline, selectIsLive } = connection.selectors;
