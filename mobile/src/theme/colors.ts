import { PALETTES } from '@jabita/core/palette';

const TRANSLUCENT = {
  /** Behind a dialog. */
  scrim: 'rgba(6, 12, 24, 0.55)',
  /** A pill on the hero or on a button. */
  shade: 'rgba(6, 12, 24, 0.24)',
  /** The hero's circles. */
  glow: 'rgba(255, 255, 255, 0.08)',
  rim: 'rgba(255, 255, 255, 0.35)',
  shadow: 'rgba(16, 26, 44, 0.05)',
};

export const COLORS = {
  light: { ...PALETTES.light, ...TRANSLUCENT },
  dark: { ...PALETTES.dark, ...TRANSLUCENT },
};

export type Scheme = keyof typeof COLORS;
export type Colors = (typeof COLORS)[Scheme];
export type ColorName = keyof Colors;

/** A meaning, as a text colour and the wash that it is readable on. */
export const TONES = {
  neutral: { ink: 'textSoft', wash: 'border' },
  info: { ink: 'link', wash: 'tint' },
  progress: { ink: 'progress', wash: 'progressWash' },
  success: { ink: 'success', wash: 'successWash' },
  warning: { ink: 'warning', wash: 'warningWash' },
  danger: { ink: 'danger', wash: 'dangerWash' },
} as const satisfies Record<string, { ink: ColorName; wash: ColorName }>;
export type Tone = keyof typeof TONES;
