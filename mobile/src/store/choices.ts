import type { ProvinceId } from '@jabita/core/provinces';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** What one account, or the visitor, chose on this phone. The server knows none of it. */
export interface Choices {
  provinceId: ProvinceId | null;
  /** The recipient last chosen or added. */
  recipientId: string | null;
  redeemPoints: boolean;
  nameCardDismissed: boolean;
  referralCode: string;
  /** A visitor who has gone past Welcome. */
  isBrowsing: boolean;
}

const initialState: Choices = {
  provinceId: null,
  recipientId: null,
  redeemPoints: false,
  nameCardDismissed: false,
  referralCode: '',
  isBrowsing: false,
};

export const choices = createSlice({
  name: 'choices',
  initialState,
  reducers: {
    chose: (state, { payload }: PayloadAction<Partial<Choices>>) => ({ ...state, ...payload }),
  },
});

export const { chose } = choices.actions;
