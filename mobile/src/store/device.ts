import type { Currency } from '@jabita/core/money';
import type { Appearance, Language } from '@jabita/core/preferences';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { deviceLocale } from '../services/device-locale';

export interface Preferences {
  appearance: Appearance;
  language: Language;
  currency: Currency;
}

/** What holds while nobody is signed in. A profile's own preferences come before these. */
export const device = createSlice({
  name: 'device',
  initialState: (): Preferences => ({ appearance: 'auto', ...deviceLocale() }),
  reducers: {
    devicePreferred: (state, { payload }: PayloadAction<Partial<Preferences>>) => ({
      ...state,
      ...payload,
    }),
  },
});

export const { devicePreferred } = device.actions;
