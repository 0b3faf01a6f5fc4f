import { html } from 'hono/html';
import { ACCOUNT_TYPE_NAMES } from '#core/accounts';
import { addDays, formatDate, formatSydneyTime } from '#core/calendar/dates';
import { entitiesStatement } from '#core/reports/entitiesStatement';
import { PROGRAM_NAMES, PROGRAMS } from '#core/reports/programs';
import { formatRegistration } from '#core/reports/registration';
import { firstDayOf, formatYear, lastDayOf } from '#core/tax/years';
import { htmlPage } from '#platform/http';

const STYLE = `
  .brand { font-size: 1.25rem; font-weight: 700; margin: 0.5rem 0 1.5rem; }
  .brand span { color: #d1aa67; }
  form { background: var(--panel); border-radius: 12px; padding: 1rem; margin: 1rem 0; }
  form h2 { margin: 0; }
  .row { display: flex; flex-wrap: wrap; align-items: center; gap: 0.5rem; margin-top: 0.5rem; }
  label { display: inline-flex; align-items: center; gap: 0.4rem; min-height: 44px; margin-right: 0.75rem; }
  input { font: inherit; accent-color: #303237; }
  input[type='date'] { min-height: 44px; padding: 0 0.75rem; border: 1px solid var(--line); border-radius: 9px; }
  button { flex: 1 1 auto; font: inherit; font-size: 0.9rem; font-weight: 600; min-height: 44px; padding: 0 1.1rem; border-radius: 22px;
    border: 1px solid var(--line); background: var(--ground); color: var(--ink); cursor: pointer; }
  button.main { background: #303237; border-color: #303237; color: #ffffff; }
`;

const brand = html`<p class="brand">Brolga<span>.</span></p>`;

const scopeChoice = html`<div class="row" role="radiogroup" aria-label="Assets to report on">
  <label><input type="radio" name="scope" value="all" checked />All assets</label>
  <label><input type="radio" name="scope" value="crypto" />Crypto only</label>
</div>`;

const yearForm = (year, { base, today }) =>
  html`<form action="${base}/year-end.zip" aria-label="${formatYear(year)}">
    <h2>${formatYear(year)}${lastDayOf(year) < today ? '' : ' (so far)'}</h2>
    <p class="muted">${formatDate(firstDayOf(year))} to ${formatDate(lastDayOf(year))}</p>
    <input type="hidden" name="year" value="${year}" />
    ${scopeChoice}
    <div class="row">
      <button class="main">Year-end pack (ZIP)</button>
      <button formaction="${base}/tax.pdf">Tax statement (PDF)</button>
      <button formaction="${base}/capital-gains.pdf">Capital gains (PDF)</button>
      <button formaction="${base}/capital-gains.csv">Capital gains (CSV)</button>
    </div>
  </form>`;

const dateField = (label, name, value, { firstDay, today }) =>
  html`<label
    >${label} <input type="date" name="${name}" required min="${firstDay}" max="${today}" value="${value}"
  /></label>`;

const valuationForm = ({ base, firstDay, today }) =>
  html`<form action="${base}/valuation.pdf" aria-label="Valuation">
    <h2>Valuation at any date</h2>
    <div class="row">
      ${dateField('End of', 'date', today > firstDay ? addDays(today, -1) : today, { firstDay, today })}
    </div>
    ${scopeChoice}
    <div class="row">
      <button>Valuation (PDF)</button>
      <button formaction="${base}/valuation.csv">Valuation (CSV)</button>
    </div>
  </form>`;

const exportForm = (year, { base, ...days }) =>
  html`<form action="${base}/export.zip" aria-label="Export">
    <h2>Files for your software</h2>
    <p class="muted">Each ZIP says how to import it, and lists whatever must be entered by hand.</p>
    <div class="row">
      ${dateField('From', 'from', firstDayOf(year), days)}
      ${dateField('To', 'to', lastDayOf(year) < days.today ? lastDayOf(year) : days.today, days)}
    </div>
    <div class="row">
      ${PROGRAMS.map(program => html`<button name="program" value="${program}">${PROGRAM_NAMES[program]}</button>`)}
    </div>
  </form>`;

export function sharedPage({ account, holder, link, years, ...given }) {
  const page = { ...given, firstDay: firstDayOf(years.at(-1)) };
  const about = [ACCOUNT_TYPE_NAMES[account.type], account.entity_reg_no && formatRegistration(account.entity_reg_no)]
    .filter(Boolean)
    .join(' · ');
  return htmlPage({
    title: `Reports for ${holder}`,
    style: STYLE,
    body: html`${brand}
      <h1>${holder}</h1>
      <p class="muted">${about}</p>
      <p>
        These reports are shared with ${link.label}, read-only, until ${formatSydneyTime(link.expires_at)}. The account
        holder sees each visit and download, with its network address.
      </p>
      ${years.map(year => yearForm(year, page))} ${valuationForm(page)} ${exportForm(years[1] ?? years[0], page)}
      <p class="muted">${entitiesStatement(page)} General information, not personal or tax advice.</p>`,
  });
}

export const problemPage = message =>
  htmlPage({
    title: 'Reports not available',
    style: STYLE,
    body: html`${brand}
      <h1>These reports are not available</h1>
      <p>${message}</p>`,
  });
