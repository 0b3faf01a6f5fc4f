export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, gutter: 16 };
export const radius = { badge: 5, chip: 8, field: 9, card: 12, large: 16, sheet: 20, pill: 999 };
export const sizes = { touch: 44, button: 50, field: 53, toolbar: 56, row: 60, rail: 88, watchlist: 316, ticket: 332 };
export const contentWidths = { narrow: 480, regular: 720, broad: 920, wide: 1160, full: '100%' };
export const DESKTOP_WIDTH = 1024;

// Each weight is a family of its own, because Android ignores fontWeight on a bundled font.
export const fonts = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semibold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
};

const type = (fontSize, lineHeight, weight) => ({ fontSize, lineHeight, fontFamily: fonts[weight] });

export const typeScale = {
  caption: type(11, 15, 'regular'),
  small: type(12, 17, 'regular'),
  label: type(13, 18, 'regular'),
  body: type(14, 20, 'regular'),
  lead: type(15, 20, 'semibold'),
  heading: type(16, 22, 'semibold'),
  title: type(18, 24, 'semibold'),
  price: type(20, 26, 'semibold'),
  balance: type(26, 32, 'semibold'),
};
