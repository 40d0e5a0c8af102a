import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** The order whose sender is on the way to the gateway's page. */
export const handover = createSlice({
  name: 'handover',
  initialState: null as string | null,
  reducers: {
    handoverBegan: (_state, { payload: orderId }: PayloadAction<string>) => orderId,
    handoverEnded: () => null,
  },
});

export const { handoverBegan, handoverEnded } = handover.actions;
