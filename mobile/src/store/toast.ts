import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Failure } from '../types/failure';

/** A text, or a failure's, that shows for a few seconds over any screen. */
export interface Toast {
  text?: string;
  failure?: Failure;
  /** A tap opens this order. */
  orderId?: string;
}

export const toast = createSlice({
  name: 'toast',
  initialState: null as Toast | null,
  reducers: {
    toastShown: (_state, { payload }: PayloadAction<Toast>) => payload,
    toastHidden: () => null,
  },
});

export const { toastShown, toastHidden } = toast.actions;
