import type { TextStyle } from 'react-native';

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24 } as const;
export type Space = keyof typeof space;

export const radius = { picture: 12, control: 14, card: 18, hero: 28, round: 999 } as const;

export const size = {
  /** The least that a thumb needs. */
  target: 44,
  control: 52,
  bar: 60,
  column: 720,
  dialog: 440,
  sidebar: 220,
  /** A list that stands beside its detail. */
  pane: 400,
  /** From this width on, a sidebar replaces the tab bar. */
  wideScreen: 768,
} as const;

export const iconSize = { sm: 14, md: 20, lg: 24, xl: 36 } as const;
export const pictureSize = { sm: 28, md: 52, lg: 72, xl: 88, tile: 140 } as const;

export const opacity = { pressed: 0.7, disabled: 0.45 } as const;

export const fontFamily = { regular: 'Nunito-Medium', bold: 'Nunito-ExtraBold' } as const;
const { regular, bold } = fontFamily;

export const typography = {
  figure: { fontFamily: bold, fontSize: 44, lineHeight: 56 },
  display: { fontFamily: bold, fontSize: 34, lineHeight: 44 },
  title: { fontFamily: bold, fontSize: 24, lineHeight: 32 },
  heading: { fontFamily: bold, fontSize: 20, lineHeight: 27 },
  section: { fontFamily: bold, fontSize: 18, lineHeight: 24 },
  lead: { fontFamily: regular, fontSize: 18, lineHeight: 24 },
  strong: { fontFamily: bold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: regular, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: bold, fontSize: 14, lineHeight: 19 },
  small: { fontFamily: regular, fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: bold, fontSize: 12, lineHeight: 16 },
} as const satisfies Record<string, TextStyle>;
export type TextVariant = keyof typeof typography;
