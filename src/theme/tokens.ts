export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const radius = { sm: 12, md: 16, lg: 20, round: 999 } as const;
export const touch = { least: 48, main: 56 } as const;

/** From this width the plot sits beside the controls. */
export const WIDE = 840;
/** Forms and text stop here, to keep lines readable. */
export const READABLE = 640;

export const type = {
  hero: { fontSize: 40, lineHeight: 46, fontWeight: '900' },
  figure: { fontSize: 28, lineHeight: 34, fontWeight: '800' },
  title: { fontSize: 24, lineHeight: 30, fontWeight: '800' },
  heading: { fontSize: 17, lineHeight: 22, fontWeight: '700' },
  strong: { fontSize: 15, lineHeight: 21, fontWeight: '700' },
  body: { fontSize: 15, lineHeight: 21, fontWeight: '400' },
  caption: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
  small: { fontSize: 12, lineHeight: 16, fontWeight: '700' },
  label: { fontSize: 12, lineHeight: 16, fontWeight: '700', letterSpacing: 0.5, textTransform: 'uppercase' },
} as const;
