import { createContext, useContext } from 'react';
import { Platform, StyleSheet, type TextStyle } from 'react-native';

const LIGHT_COLORS = {
  background: '#FFFFFF',
  surface: '#F2F4EF',
  /** Sheets and dialogs, which must stand out from a dimmed background. */
  overlay: '#FFFFFF',
  text: '#101510',
  muted: '#3F4A41',
  primary: '#0A5A32',
  onPrimary: '#FFFFFF',
  primarySurface: '#DFEEE2',
  warning: '#704200',
  warningSurface: '#FFF1D1',
  danger: '#9C1616',
  dangerSurface: '#FDE7E4',
  divider: '#DCE1D7',
  outline: '#76827A',
  placeholder: '#67726A',
  position: '#1A73E8',
  scrim: 'rgba(0, 0, 0, 0.55)',
};

export type Colors = typeof LIGHT_COLORS;
export type Tone = 'text' | 'muted' | 'primary' | 'onPrimary' | 'warning' | 'danger';

const DARK_COLORS: Colors = {
  background: '#000000',
  surface: '#161B17',
  overlay: '#0A0D0B',
  text: '#F4F7F2',
  muted: '#B6C0B6',
  primary: '#6FE09B',
  onPrimary: '#03200F',
  primarySurface: '#11301D',
  warning: '#FFC247',
  warningSurface: '#33260A',
  danger: '#FF9A8F',
  dangerSurface: '#3A1512',
  divider: '#2A322C',
  outline: '#7C887E',
  placeholder: '#8D988F',
  position: '#4C9AFF',
  scrim: 'rgba(0, 0, 0, 0.7)',
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const radius = { regular: 12, large: 20, round: 999 } as const;
export const size = { target: 48, largeTarget: 72, icon: 22, readableWidth: 680 } as const;

/** For scripts that Barlow lacks, phones use the system font, but browsers would use a serif. */
function getFontFamily(name: string): string {
  return Platform.OS === 'web' ? `${name}, system-ui, sans-serif` : name;
}

export const typography = {
  readout: {
    fontFamily: getFontFamily('BarlowSemiCondensed_700Bold'),
    fontSize: 44,
    lineHeight: 50,
    fontVariant: ['tabular-nums'],
  },
  title: { fontFamily: getFontFamily('BarlowSemiCondensed_700Bold'), fontSize: 24, lineHeight: 30 },
  figure: {
    fontFamily: getFontFamily('BarlowSemiCondensed_700Bold'),
    fontSize: 20,
    lineHeight: 25,
    fontVariant: ['tabular-nums'],
  },
  body: { fontFamily: getFontFamily('Barlow_500Medium'), fontSize: 17, lineHeight: 23 },
  bodyStrong: { fontFamily: getFontFamily('Barlow_600SemiBold'), fontSize: 17, lineHeight: 23 },
  caption: { fontFamily: getFontFamily('Barlow_500Medium'), fontSize: 14, lineHeight: 19 },
  captionStrong: { fontFamily: getFontFamily('Barlow_600SemiBold'), fontSize: 14, lineHeight: 19 },
} satisfies Record<string, TextStyle>;

/** How far text follows the system's text size. Large type grows less, as on iOS and Android. */
export const MAX_FONT_SCALE = {
  readout: 1.3,
  title: 1.6,
  figure: 1.8,
  body: 2,
  bodyStrong: 2,
  caption: 2,
  captionStrong: 2,
} satisfies Record<keyof typeof typography, number>;

/** The limit for text with no room to wrap: controls, headers, and text over or beside a map. */
export const COMPACT_FONT_SCALE = 1.4;

/** Centres content and keeps it at a readable width in wide windows. */
export const readableColumn = {
  width: '100%',
  maxWidth: size.readableWidth,
  alignSelf: 'center',
} as const;

/** The root holds the only subscription to the system's colour scheme, and provides it here. */
export const IsDarkContext = createContext(false);

export function useIsDark(): boolean {
  return useContext(IsDarkContext);
}

export function useColors(): Colors {
  return useIsDark() ? DARK_COLORS : LIGHT_COLORS;
}

/** Builds a style sheet once per colour scheme, and returns a hook that picks the current one. */
export function createStylesHook<T extends StyleSheet.NamedStyles<T>>(
  defineStyles: (colors: Colors) => T,
): () => T {
  const lightStyles = StyleSheet.create(defineStyles(LIGHT_COLORS));
  const darkStyles = StyleSheet.create(defineStyles(DARK_COLORS));
  return function useStyles() {
    return useIsDark() ? darkStyles : lightStyles;
  };
}
