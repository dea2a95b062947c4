export type Tone =
  'indigo' | 'blue' | 'teal' | 'amber' | 'pink' | 'green' | 'red' | 'grey';

export interface Palette {
  dark: boolean;
  background: string;
  card: string;
  line: string;
  /** The edge of an input or an empty checkbox, at 3:1 against a card. */
  outline: string;
  text: string;
  muted: string;
  header: string;
  accent: string;
  onAccent: string;
  gradient: readonly [string, string];
  overdueGradient: readonly [string, string];
  tones: Record<Tone, {ink: string; tint: string}>;
}

export const lightPalette: Palette = {
  dark: false,
  background: '#F8FAFC',
  card: '#FFFFFF',
  line: '#E5E7EB',
  outline: '#868E9C',
  text: '#1F2937',
  muted: '#5B6472',
  header: '#4F46E5',
  accent: '#4F46E5',
  onAccent: '#FFFFFF',
  gradient: ['#5B54EA', '#7C3AED'],
  overdueGradient: ['#B91C1C', '#BE185D'],
  tones: {
    indigo: {ink: '#4338CA', tint: '#E0E7FF'},
    blue: {ink: '#1D4ED8', tint: '#DBEAFE'},
    teal: {ink: '#115E59', tint: '#CCFBF1'},
    amber: {ink: '#92400E', tint: '#FEF3C7'},
    pink: {ink: '#BE185D', tint: '#FCE7F3'},
    green: {ink: '#166534', tint: '#DCFCE7'},
    red: {ink: '#B91C1C', tint: '#FEE2E2'},
    grey: {ink: '#4B5563', tint: '#F1F3F6'},
  },
};

export const darkPalette: Palette = {
  dark: true,
  background: '#0F1222',
  card: '#1B1F36',
  line: '#2D3352',
  outline: '#6B7394',
  text: '#F1F3F9',
  muted: '#A5ACC2',
  header: '#25226B',
  accent: '#A5B4FC',
  onAccent: '#14163A',
  gradient: ['#3730A3', '#5B21B6'],
  overdueGradient: ['#991B1B', '#9D174D'],
  tones: {
    indigo: {ink: '#C7D2FE', tint: '#2E2F6E'},
    blue: {ink: '#93C5FD', tint: '#1B3358'},
    teal: {ink: '#5EEAD4', tint: '#143C40'},
    amber: {ink: '#FCD34D', tint: '#43341A'},
    pink: {ink: '#F9A8D4', tint: '#4A1F3C'},
    green: {ink: '#86EFAC', tint: '#173C2D'},
    red: {ink: '#FCA5A5', tint: '#4C1F27'},
    grey: {ink: '#C3C9DA', tint: '#282D49'},
  },
};

/** The same in both themes. */
export const fixedColors = {
  onHeader: '#FFFFFF',
  headerLine: 'rgba(255, 255, 255, 0.3)',
  headerWash: 'rgba(255, 255, 255, 0.2)',
  headerProgress: '#34D399',
  positive: '#059669',
  scrim: 'rgba(2, 3, 10, 0.62)',
  cardShadow: '0 1px 3px rgba(15, 18, 34, 0.08)',
  floatingShadow: '0 4px 12px rgba(49, 46, 129, 0.35)',
};

/** A colour for text or an icon. */
export type Ink = Tone | 'text' | 'muted' | 'accent' | 'onAccent' | 'onHeader';

const toneParts = ({tones}: Palette, part: 'ink' | 'tint') =>
  Object.fromEntries(
    Object.entries(tones).map(([tone, colors]) => [tone, colors[part]]),
  ) as Record<Tone, string>;

export const tintsOf = (palette: Palette) => toneParts(palette, 'tint');

export const inksOf = (palette: Palette): Record<Ink, string> => ({
  ...toneParts(palette, 'ink'),
  text: palette.text,
  muted: palette.muted,
  accent: palette.accent,
  onAccent: palette.onAccent,
  onHeader: fixedColors.onHeader,
});
