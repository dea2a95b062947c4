import {themedStyles} from '../../contexts/ThemeContext';
import {inksOf, tintsOf} from '../../styles/colors';

const stylesFor = <Name extends string, Style>(
  colors: Record<Name, string>,
  style: (color: string) => Style,
) =>
  Object.fromEntries(
    Object.entries<string>(colors).map(([name, color]) => [name, style(color)]),
  ) as Record<Name, Style>;

export const useInks = themedStyles(palette =>
  stylesFor(inksOf(palette), color => ({color})),
);

export const useTints = themedStyles(palette =>
  stylesFor(tintsOf(palette), backgroundColor => ({backgroundColor})),
);
