/**
 * yfinance saves three header rows (Price, Ticker and Date) over a group of columns for each ticker. Gives such a sheet
 * with one header and a row for each ticker and day, and any other sheet as it is.
 */
export function unstackTickers(sheet) {
  const end = sheet.rows.findIndex(({ cells }) => /^date$/i.test(cells[0])) + 1;
  const [titles, header] = [sheet.rows.slice(0, end).slice(0, -3), sheet.rows.slice(0, end).slice(-3)];
  const [fields, tickers] = ['price', 'ticker'].map(label =>
    header.find(({ cells }) => cells[0].toLowerCase() === label),
  );
  if (!fields || !tickers) return sheet;

  const [names, symbols] = [fields, tickers].map(({ cells }) => [...new Set(cells.slice(1).filter(Boolean))]);
  const positions = new Map(fields.cells.map((name, at) => [`${name} ${tickers.cells[at]}`, at]));
  const days = sheet.rows.slice(end).flatMap(({ line, cells }) =>
    symbols.flatMap(symbol => {
      const figures = names.map(name => cells[positions.get(`${name} ${symbol}`)] ?? '');
      return figures.some(Boolean) ? [{ line, cells: [cells[0], symbol, ...figures] }] : [];
    }),
  );
  // Unless it also gives an Adj Close, its Close is the adjusted one.
  const headings = names.map(name => (name === 'Close' && !names.includes('Adj Close') ? 'Adj Close' : name));
  return { ...sheet, rows: [...titles, { line: fields.line, cells: ['Date', 'Ticker', ...headings] }, ...days] };
}
