import { DefaultTheme, type Theme } from '@react-navigation/native';
import { DefaultTheme as PaperDefaults, type MD3Theme } from 'react-native-paper';

import { PALETTES, type ThemeName } from './palettes';

export function paperTheme(name: ThemeName): MD3Theme {
  const { accent, onFill, page, card, text, muted, edge, border, danger } = PALETTES[name];
  return {
    ...PaperDefaults,
    dark: name !== 'light',
    colors: {
      ...PaperDefaults.colors,
      primary: accent,
      onPrimary: onFill,
      background: page,
      surface: card,
      onSurface: text,
      onSurfaceVariant: muted,
      outline: edge,
      outlineVariant: border,
      error: danger,
    },
  };
}

export function navigationTheme(name: ThemeName): Theme {
  const { accent, page, card, text, border, danger } = PALETTES[name];
  return {
    ...DefaultTheme,
    dark: name !== 'light',
    colors: { primary: accent, background: page, card, text, border, notification: danger },
  };
}
