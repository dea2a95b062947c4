import type {TextStyle} from 'react-native';

// Each weight is its own family, named as its file is, so that one name works
// on both phones.
export const fonts = {regular: 'NotoSansJP-Regular', bold: 'NotoSansJP-Bold'};

export const textSizes = {
  count: {fontSize: 76, lineHeight: 88},
  word: {fontSize: 52, lineHeight: 76},
  figure: {fontSize: 36, lineHeight: 46},
  title: {fontSize: 24, lineHeight: 34},
  large: {fontSize: 20, lineHeight: 28},
  heading: {fontSize: 17, lineHeight: 24},
  body: {fontSize: 15, lineHeight: 23},
  small: {fontSize: 13, lineHeight: 20},
  caption: {fontSize: 12, lineHeight: 18},
} satisfies Record<string, TextStyle>;

export type TextSize = keyof typeof textSizes;
