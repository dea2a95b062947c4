import {
  darkPalette,
  fixedColors,
  lightPalette,
  type Palette,
} from '../src/styles/colors';

const VARIABLES: Record<string, (palette: Palette) => string> = {
  background: palette => palette.background,
  card: palette => palette.card,
  line: palette => palette.line,
  outline: palette => palette.outline,
  text: palette => palette.text,
  muted: palette => palette.muted,
  accent: palette => palette.accent,
  'on-accent': palette => palette.onAccent,
  ink: palette => palette.tones.indigo.ink,
  tint: palette => palette.tones.indigo.tint,
  wash: palette => palette.tones.grey.tint,
  'gradient-start': palette => palette.gradient[0],
  'gradient-end': palette => palette.gradient[1],
  'overdue-start': palette => palette.overdueGradient[0],
  'overdue-end': palette => palette.overdueGradient[1],
  'on-gradient': () => fixedColors.onHeader,
};

/** Gives style sheets the app's colours, which follow `color-scheme`. */
export function declarePalette() {
  for (const [name, color] of Object.entries(VARIABLES)) {
    document.documentElement.style.setProperty(
      `--${name}`,
      `light-dark(${color(lightPalette)}, ${color(darkPalette)})`,
    );
  }
}
