import { formatSydneyTime } from '#core/calendar/dates';

export function printWelcome({ url, logins, clock }) {
  const rows = [
    ['App', url],
    ['Operations console', `${url}/console`],
    ['Sandbox controls', `${url}/sandbox`],
    ['Sandbox time', formatSydneyTime(clock.now())],
    [],
    ...Object.values(logins).map(({ label, email, password, note }) => [
      label,
      [email, password, note].filter(Boolean).join('   '),
    ]),
  ];
  const width = Math.max(...rows.map(([label = '']) => label.length));
  const lines = rows.map(([label = '', value = '']) => `  ${label.padEnd(width)}   ${value}`.trimEnd());
  console.log(['', 'The Brolga sandbox is ready. Its prices and money are simulated.', '', ...lines, ''].join('\n'));
}
