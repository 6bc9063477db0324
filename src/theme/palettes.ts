const light = {
  page: '#f5f7fb',
  card: '#ffffff',
  border: '#d5dde8',
  /** The edge of something to type in or switch, which needs more contrast than a card's. */
  edge: '#7b8fa6',
  text: '#102a43',
  muted: '#486581',
  accent: '#0073ad',
  good: '#0b7142',
  warn: '#8a4b08',
  danger: '#ba1b1b',
  /** Text on a fill of accent, good, warn or danger. */
  onFill: '#ffffff',
  accentWash: '#eaf5fb',
  goodWash: '#e6f4ed',
  warnWash: '#fff4e6',
  dangerWash: '#fde8e8',
  water: '#e4eff8',
  seabed: '#e6d9bd',
  scrim: '#0b162299',
};

export type Palette = typeof light;
export type Colour = keyof Palette;
export type Tone = 'accent' | 'good' | 'warn' | 'danger';

const dark: Palette = {
  page: '#0b1622',
  card: '#152536',
  border: '#2d3f52',
  edge: '#61788f',
  text: '#f0f4f8',
  muted: '#a9bbcd',
  accent: '#4dabf7',
  good: '#5fd68a',
  warn: '#ffc15e',
  danger: '#ff6b6b',
  onFill: '#0b1622',
  accentWash: '#12324d',
  goodWash: '#123324',
  warnWash: '#382b14',
  dangerWash: '#3a1619',
  water: '#07111b',
  seabed: '#3a3527',
  scrim: '#000000b3',
};

// Pure red on black is only 5.25:1, which leaves no room to dim text. Weight and size do that job.
const night: Palette = {
  page: '#000000',
  card: '#0c0000',
  border: '#4a0000',
  edge: '#c00000',
  text: '#ff0000',
  muted: '#f20000',
  accent: '#ff0000',
  good: '#ff0000',
  warn: '#ff0000',
  danger: '#ff0000',
  onFill: '#000000',
  accentWash: '#180000',
  goodWash: '#0c0000',
  warnWash: '#180000',
  dangerWash: '#180000',
  water: '#000000',
  seabed: '#180000',
  scrim: '#000000cc',
};

export const PALETTES = { light, dark, night };
export type ThemeName = keyof typeof PALETTES;
