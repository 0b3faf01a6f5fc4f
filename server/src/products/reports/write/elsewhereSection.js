import { formatDate, formatSydneyTime } from '#core/calendar/dates';
import { dec } from '#core/money';
import { audFact, fact, facts, heading, note, paragraph } from './blocks.js';
import { listingOf, MISSING } from './listing.js';
import { HELD_ELSEWHERE } from './tables.js';

// A file's own name is the holder's text, so it never becomes a path.
const pathOf = ({ content_type: type }, index) => `held-elsewhere-evidence-${index + 1}.${type.split('/')[1]}`;

export function elsewhereSection(elsewhere, scope) {
  if (!elsewhere) return { blocks: [] };
  const { as_at: asAt, declared_at: at, declarant, coins, files } = elsewhere;
  const listing = listingOf(
    HELD_ELSEWHERE,
    coins.map(coin => ({ ...coin, price: coin.price ?? MISSING, value_aud: coin.value_aud ?? MISSING })),
  );
  return {
    listings: { 'held-elsewhere': listing },
    attachments: Object.fromEntries(files.map((file, index) => [pathOf(file, index), file.bytes])),
    blocks: [
      heading('Held elsewhere'),
      paragraph(
        `On ${formatSydneyTime(at)}, ${declarant ?? 'an admin of the account'} declared these as held outside Brolga at ${formatDate(asAt)}. Brolga has not checked them, and they are in no total in this pack.`,
      ),
      listing.toBlock({ empty: 'No coins were declared.' }),
      facts([
        scope !== 'crypto' && audFact('Other assets held elsewhere', dec(elsewhere.other_assets_aud)),
        files.length === 0 && fact('Evidence', 'None was attached'),
        ...files.map((file, index) => fact(`Evidence in ${pathOf(file, index)}`, file.name)),
      ]),
      coins.length > 0 && note('These coins are at the prices and exchange rate of the closing valuation.'),
    ],
  };
}
