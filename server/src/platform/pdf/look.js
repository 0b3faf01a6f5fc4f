export const MUTED = '#5D5D5D';
export const RULE = '#DDDDDD';
export const PANEL = '#F7F7F7';
export const GOLD = '#D1AA67';
export const NOTICE = '#F9F3EA';

export const MARGIN = 40;
export const FOOTER_HEIGHT = 60;
export const PAGE_MARGINS = [MARGIN, MARGIN, MARGIN, FOOTER_HEIGHT];
export const CELL_PADDING = 4;

const A4 = { width: 595.28, height: 841.89 };
export const pageSize = landscape => (landscape ? { width: A4.height, height: A4.width } : A4);

/** Divides the page between columns in proportion to their `width`. */
export function shareWidth(columns, page) {
  const weights = columns.map(column => column.width ?? 1);
  const unit = (page.width - 2 * MARGIN) / weights.reduce((total, weight) => total + weight);
  return weights.map(weight => weight * unit);
}

export const pageNumber = (number, count) => `Page ${number} of ${count}`;
