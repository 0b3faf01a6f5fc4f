const HALF_DISCOUNT =
  'A gain on a parcel held for more than a year can be discounted by half. That covers its gain to 30 June 2027, whenever it is sold. After that day its cost is indexed for inflation instead.';

export const strings = {
  title: '{{symbol}} holding',
  sections: 'About this holding',
  chart: 'Price and chart',
  unrealised: 'unrealised',
  unrealisedWithAud: 'unrealised · ≈\u00a0{{aud}}',
  held: 'Held',
  average: 'Average cost',
  last: 'Last price',
  none: 'This account holds no {{name}}',
  days_one: '1 day',
  days_other: '{{count}} days',
  relief: {
    discount: {
      eligible: 'Eligible for the discount',
      eligible_brief: 'Discount applies',
      coming: 'Discount in {{days}}, on {{date}}',
      coming_brief: 'Discount in {{days}}',
    },
    both: {
      eligible: 'Discount on the gain to 30 June 2027, then indexed',
      eligible_brief: 'Discount and indexation apply',
      coming: 'From {{date}}: discount on the gain to 30 June 2027, then indexed',
      coming_brief: 'Discount and indexation in {{days}}',
    },
    indexation: {
      eligible: 'Cost is indexed',
      coming: 'Indexation in {{days}}, on {{date}}',
      coming_brief: 'Indexation in {{days}}',
    },
    never: 'No discount',
  },
  parcels: {
    title: 'Parcels',
    cost: 'Cost (AUD)',
    unrealised: 'Unrealised (AUD)',
    realised: 'Realised (AUD)',
    columns: { bought: 'Bought', qty: 'Quantity', cost: 'Cost (AUD)', gain: 'Gain (AUD)', discount: 'Discount' },
    bought: '{{qty}} bought {{date}}',
    costs: 'Cost {{cost}}',
    costUnknown: 'Cost unknown',
    unknown: 'Unknown',
    short: '{{qty}} owed since {{date}}',
    empty: 'No parcels',
    emptyHint: 'Each purchase makes a parcel, and sales use them up.',
    about:
      "As for tax, gains follow each parcel's cost with its fees and any fund's adjustments, and include moves in the exchange rate. Realised covers all years.",
    rule: {
      individual: HALF_DISCOUNT,
      trust: HALF_DISCOUNT,
      smsf: "A fund's gain on a parcel held for more than a year can be discounted by a third.",
      company: 'A company gets no discount on its capital gains.',
      foreign: 'A foreign resident gets no discount or indexation.',
    },
  },
  trades: {
    title: 'Trades',
    at: '{{qty}} at {{currency}} {{price}}',
    columns: {
      transaction: 'Transaction',
      time: 'Time',
      qty: 'Quantity',
      price: 'Price',
      amount: 'Amount',
      aud: 'In AUD',
    },
    earlier: 'Show earlier trades',
    empty: 'No trades yet',
    emptyHint: 'Each buy and sale appears here, with its value in AUD.',
  },
  sale: {
    gain: 'Estimated capital gain',
    loss: 'Estimated capital loss',
    wait_one:
      'In {{days}}, on {{date}}, the parcel bought on {{bought}} becomes eligible for {{relief}}. Its gain here is {{gain}}. Prices can fall while you wait.',
    wait_other:
      'Within {{days}}, by {{date}}, {{count}} of these parcels become eligible for {{relief}}. Their gain here is {{gain}}. Prices can fall while you wait.',
    reliefs: { discount: 'the discount', both: 'the discount and indexation', indexation: 'indexation' },
    deferred_aud: 'Deferred part, to 30 June 2027',
    later_aud: 'Later part, after any indexation',
    notAdvice: 'Before losses and any discount. This is not advice.',
  },
};
