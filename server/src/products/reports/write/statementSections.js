import { heading, note, notice, paragraph, waitingNotice } from './blocks.js';
import { listingOf, UNKNOWN } from './listing.js';
import { FUND_COMPONENTS, RETURN_LINES } from './tables.js';

export function statementSection(statement) {
  const { lines, status, status_note: standing } = statement;
  const listing = listingOf(
    RETURN_LINES,
    lines.map(line => ({ ...line, amount: line.amount ?? UNKNOWN })),
  );
  return {
    listings: { 'tax-statement': listing },
    blocks: [
      statement.is_provisional && waitingNotice(statement),
      !statement.is_provisional &&
        statement.is_year_complete &&
        (status === 'final' ? paragraph(`Final. ${standing}`) : notice(standing)),
      heading(statement.return_name),
      listing.toBlock({}),
      ...statement.notes.map(note),
    ],
  };
}

export function componentsSection({ income }) {
  const attributed = income.payments.filter(payment => payment.components);
  const listing = listingOf(
    FUND_COMPONENTS,
    attributed.map(payment => ({ ...payment, ...payment.components })),
  );
  if (listing.count === 0) return { blocks: [] };
  return {
    listings: { 'fund-components': listing },
    blocks: [
      heading(FUND_COMPONENTS.title),
      listing.toBlock({}),
      note(
        "In AUD. Franked income includes its credit, foreign income includes its tax, and the discounted gain is after the fund's discount.",
      ),
    ],
  };
}
