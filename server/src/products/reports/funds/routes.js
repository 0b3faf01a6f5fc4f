import { sydneyDate } from '#core/calendar/dates';
import { domicileOf } from '#core/instruments/domicile';
import { unitDaysElsewhere } from '#core/parcels/costChanges';
import { Refusal } from '#core/refusal';
import { fundStatementSchema } from '#core/reports/inputs';
import { lastDayOf, yearAt, yearsBetween } from '#core/tax/years';
import { listOf, symbol as givenSymbol, z } from '#platform/http';
import { recheck } from '../announceStatements.js';
import { fundYearSchema, year as givenYear } from '../schemas.js';
import { readFundRecords } from './records.js';

function yearsElsewhere({ parcels, at }, today) {
  const dated = parcels.filter(parcel => parcel.acquired_at).map(parcel => ({ ...parcel, held_since: at }));
  const first = dated.reduce((year, parcel) => Math.min(year, yearAt(parcel.acquired_at)), yearAt(at));
  return yearsBetween(first, yearAt(at)).filter(
    year => lastDayOf(year) < today && dated.some(parcel => unitDaysElsewhere(parcel, lastDayOf(year)).gt(0)),
  );
}

/** Each ended year in which an Australian fund's units were held before they came to Brolga, and each one entered. */
export function fundYearsIn({ instruments, clock }, { statements, transfers }) {
  const years = new Map();
  const add = fundYear => years.set(`${fundYear.symbol} ${fundYear.year}`, fundYear);
  for (const transfer of transfers) {
    const instrument = instruments.get(transfer.symbol);
    if (instrument.class !== 'etf' || domicileOf(instrument) !== 'AU') continue;
    for (const year of yearsElsewhere(transfer, sydneyDate(clock.now())))
      add({ symbol: transfer.symbol, year, components: null });
  }
  for (const entered of statements) add(entered);
  return [...years.values()].sort((a, b) => a.symbol.localeCompare(b.symbol) || b.year - a.year);
}

const fundYearsOf = async (ctx, account) => fundYearsIn(ctx, await readFundRecords(ctx, account));

export function addFundStatementRoutes(ctx) {
  const { FundStatement } = ctx.db.models;
  const path = '/reports/fund-statements';

  ctx.access.accountRoute(
    {
      path,
      summary: "The years in which funds' units were held elsewhere, with the annual statements entered for them",
      response: listOf(fundYearSchema),
    },
    async account => ({ items: await fundYearsOf(ctx, account) }),
  );

  ctx.access.accountRoute(
    {
      method: 'put',
      path,
      action: 'manage',
      summary: "Enter a fund's annual statement for a year before its units came to Brolga",
      body: z.object({
        symbol: givenSymbol,
        year: givenYear,
        components: fundStatementSchema.nullable().describe('Totals in AUD. Null removes the statement'),
      }),
    },
    async (account, { body: { symbol, year, components } }) => {
      if (!(await fundYearsOf(ctx, account)).some(each => each.symbol === symbol && each.year === year)) {
        throw new Refusal(
          'invalid_request',
          "A statement is for an Australian fund's units that were transferred in, and an ended year in which they were held elsewhere",
        );
      }
      const where = { account_id: account.id, symbol, year };
      await (components ? FundStatement.upsert({ ...where, components }) : FundStatement.destroy({ where }));
      await recheck(ctx, { account_id: account.id });
    },
  );
}
