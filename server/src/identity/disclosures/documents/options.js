export const options = {
  version: '1.0',
  title: 'Options risk disclosure',
  write: ({ broker }) => ({
    summary: 'Options are high risk. An option can expire worthless, and you then lose everything you paid for it.',
    sections: [
      {
        heading: 'What you are buying',
        paragraphs: [
          'A call is the right to buy 100 shares at the strike price until the expiry date. A put is the right to sell them. The price of that right is the premium.',
          'Premiums are quoted for one share, so a contract quoted at USD 2.00 costs USD 200 before fees.',
          `${broker} lets you buy US-listed calls and puts, and sell those that you hold. You cannot write options.`,
        ],
      },
      {
        heading: 'You can lose the whole premium, quickly',
        paragraphs: [
          "A small move in the share price can cause a very large move in an option's price, in either direction.",
          'An option loses value as its expiry nears, and when the market expects calmer prices. You can be right about the share and still lose money.',
        ],
      },
      {
        heading: 'It may be hard to sell',
        paragraphs: [
          'Many contracts trade rarely. The gap between the buying and selling price can be wide, and there may be no buyer at all. If the share is halted, its options stop trading but still expire.',
          'US options trade overnight in Australia, so prices can move a long way while you are asleep.',
        ],
      },
      {
        heading: 'What happens at expiry',
        paragraphs: [
          'We remind you before a contract expires. Thirty minutes before its last close, we cancel your open orders for it.',
          'If it is in the money, we hold the cash or shares needed to exercise it. Exercising one call with a strike of USD 200 takes USD 20,000. If the account lacks the cash or shares, we offer the contract for sale, and it lapses if nobody buys it.',
          'Any other contract expires worthless.',
        ],
      },
      {
        heading: 'Costs, currency and tax',
        paragraphs: [
          'Brokerage and regulatory fees are charged on each contract, when you buy and when you sell. Options are priced in US dollars, so the exchange rate also affects your result. Selling an option or letting it expire can have tax consequences.',
        ],
      },
      {
        heading: 'Before you start',
        paragraphs: [
          'This is general information and not personal advice. Trade options only with money that you can afford to lose. A trustee should first check that the deed and investment strategy allow them.',
          'You can practise with paper trading, which uses no real money.',
        ],
      },
    ],
  }),
};
