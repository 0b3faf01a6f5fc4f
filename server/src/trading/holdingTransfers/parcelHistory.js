import { sydneyDate } from '#core/calendar/dates';
import { dec } from '#core/money';
import { parcelFileName } from '#core/moves/requests';
import { download } from '#platform/http';
import { csvHeading, csvLines } from '#platform/tables';

const HEADINGS = [
  'Symbol',
  'Name',
  'Bought',
  'Quantity',
  'Cost (AUD)',
  'Paid before adjustments (AUD)',
  'Transferred',
  'Other firm',
];
const UNKNOWN = 'Unknown';

const money = amount => (amount === null ? UNKNOWN : dec(amount).toFixed(2));

/** The dates and costs of what a move has taken or brought so far. They do not travel with the units. */
export function parcelHistory(move) {
  const done = move.holdings.filter(({ status }) => status === 'done');
  const lines = done.flatMap(({ symbol, name, parcels, ended_at: movedAt }) =>
    parcels.map(parcel => [
      symbol,
      name,
      parcel.acquired_on ?? UNKNOWN,
      dec(parcel.qty).toFixed(),
      money(parcel.cost_aud),
      money(parcel.paid_aud ?? parcel.cost_aud),
      sydneyDate(movedAt),
      move.counterparty.name,
    ]),
  );
  return download(csvHeading(HEADINGS) + csvLines(lines), {
    type: 'text/csv; charset=utf-8',
    filename: parcelFileName(move),
  });
}
