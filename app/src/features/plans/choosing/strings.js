export const choosing = {
  examples: {
    title: 'Example mixes',
    general: 'General information',
    notice: 'These show common ways to spread money. They are not recommendations, and know nothing of your needs.',
    cautious: { name: 'Cautious', about: 'Mostly bonds, for smaller ups and downs' },
    balanced: { name: 'Balanced', about: 'Half shares and half bonds' },
    growth: { name: 'Growth', about: 'Mostly shares, with some bonds' },
    all_shares: { name: 'All shares', about: 'The largest ups and downs' },
  },
  past: {
    title: 'Past growth',
    period: 'Years to look back',
    years_one: '{{count}} year',
    years_other: '{{count}} years',
    chart: 'The same payments against what they would have been worth',
    paidIn: 'Paid in',
    value: 'Worth after fees',
    fees: 'Trading fees',
    span: '{{count}} payments, from {{from}} to {{to}}.',
    shorter: 'That is as far back as prices are known for all of the mix.',
    counts:
      "It counts today's brokerage, FX fees and crypto spread, and funds' own fees, and reinvests known income. It leaves out tax, the gap between buying and selling prices, and the wait for a whole unit.",
    missingIncome: 'Not all past income of {{symbols}} is known, so some may be left out.',
    warning: 'Past performance is not a reliable guide to future performance.',
    noPrices: 'Past prices are not known for {{symbols}}, so this cannot be shown.',
    tooShort: 'Less than a year of prices is known for this mix, so this cannot be shown.',
  },
};
