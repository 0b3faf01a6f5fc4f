// The lines of each kind of return, as `[label, name, ...the amounts that it adds up]`. A label that could not be
// confirmed in published instructions is null, and its amount goes by name alone.

const interest = (gross, withheld) => [
  [gross, 'Gross interest', 'interest'],
  ...(withheld === undefined ? [] : [[withheld, 'TFN amounts withheld from interest', 'interest_withheld']]),
];
const dividends = (unfranked, franked, credit) => [
  [unfranked, 'Unfranked dividends', 'unfranked'],
  [franked, 'Franked dividends', 'franked'],
  [credit, 'Franking credits on dividends', 'dividend_credit'],
];
const dividendsWithheld = label => [label, 'TFN amounts withheld from dividends', 'dividend_withheld'];
const funds = (income, franked, credit, withheld) => [
  [income, 'Income from trusts, less gains, foreign and franked income', 'australian_income'],
  [franked, 'Franked distributions from trusts', 'franked_income'],
  [credit, 'Franking credits from trusts', 'franking_credit'],
  [withheld, 'TFN amounts withheld from trust distributions', 'fund_withheld'],
];
const grossDistributions = label => [label, 'Gross trust distributions', 'australian_income', 'franked_income'];
const netGain = label => [label, 'Net capital gain', 'net_gain'];
const carriedLosses = label => [label, 'Net capital losses carried forward', 'loss_carried_forward'];
const foreignIncome = (gross, net) => [
  [gross, 'Gross foreign income', 'foreign_income'],
  [net, 'Net foreign income', 'foreign_income'],
];
const foreignOffset = label => [label, 'Foreign income tax offset', 'foreign_tax'];
const offsets = (foreign, franking, withheld) => [
  foreignOffset(foreign),
  [franking, 'Franking credits tax offset', 'dividend_credit', 'franking_credit'],
  [withheld, 'Credit for TFN amounts withheld', 'interest_withheld', 'dividend_withheld', 'fund_withheld'],
];

export const RETURNS = {
  individual: {
    name: 'Individual tax return',
    sections: {
      Interest: interest('10L', '10M'),
      Dividends: [...dividends('11S', '11T', '11U'), dividendsWithheld('11V')],
      'Australian funds': funds('13U', '13C', '13Q', '13R'),
      'Capital gains': [['18H', 'Total current year capital gains', 'gains'], netGain('18A'), carriedLosses('18V')],
      'Foreign income': [...foreignIncome('20E', '20M'), foreignOffset('20O')],
    },
  },
  smsf: {
    name: 'SMSF annual return',
    sections: {
      'Capital gains': [netGain('11A'), carriedLosses(null)],
      Interest: interest('11C'),
      'Foreign income': foreignIncome('11D1', '11D'),
      Dividends: dividends('11J', '11K', '11L'),
      'Australian funds': [grossDistributions('11M')],
      'Offsets and credits': offsets('13C1', '13E1', null),
    },
  },
  trust: {
    name: 'Trust tax return',
    sections: {
      'Australian funds': funds(null, null, null, null),
      Interest: interest(null, null),
      Dividends: [...dividends(null, null, null), dividendsWithheld(null)],
      'Capital gains': [netGain('21A'), carriedLosses(null)],
      'Foreign income': [...foreignIncome(null, null), foreignOffset(null)],
    },
  },
  company: {
    name: 'Company tax return',
    sections: {
      'Australian funds': [grossDistributions('6E')],
      Interest: interest('6F'),
      Dividends: [
        ['6H', 'Total dividends', 'unfranked', 'franked'],
        [null, 'Franking credits on dividends', 'dividend_credit'],
      ],
      'Capital gains': [netGain('7A'), carriedLosses(null)],
      'Foreign income': foreignIncome(null, null),
      'Offsets and credits': offsets(null, null, null),
    },
  },
};

/** Shown only where there is something in them. */
export const OUTSIDE_THE_RETURN = {
  'Not in the figures above': [
    [null, "Distributions waiting for the fund's tax components", 'unattributed'],
    [null, 'Franking credits that cannot be claimed', 'denied_credit'],
    [null, 'Final tax withheld from a foreign resident', 'final_tax'],
  ],
};
