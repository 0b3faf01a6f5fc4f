export const general = {
  version: '1.0',
  title: 'How Brolga works',
  write: ({ broker, provider }) => ({
    summary: 'Everything in Brolga is general information and not personal advice. Investments can lose value.',
    sections: [
      {
        heading: 'General information only',
        paragraphs: [
          'Prices, research, charts, estimates and reports in Brolga do not take account of your objectives, financial situation or needs. Consider whether an investment suits you before you act.',
          "Read a fund's Product Disclosure Statement before you buy it. For advice about your own circumstances, see a licensed adviser or a registered tax agent.",
        ],
      },
      {
        heading: 'Who you deal with',
        paragraphs: [
          `${broker} is the broker for shares, ETFs and options. Crypto is provided by ${provider}, which is a separate legal entity.`,
          'Your shares and ETFs are held in custody for the account that bought them, and are not registered in your own name. Each account is kept apart: nothing moves between your personal account and that of an SMSF, trust or company.',
        ],
      },
      {
        heading: 'You can lose money',
        paragraphs: [
          'Prices fall as well as rise, and past returns do not predict future ones. You may get back less than you put in.',
          'US investments are priced in US dollars. A move in the exchange rate changes what they are worth in Australian dollars, even when their price stands still.',
        ],
      },
      {
        heading: 'How orders work',
        paragraphs: [
          'The ticket shows the most that a buy can cost, and it never costs more. To keep that promise a market order is sent with a protection price, so it may wait unfilled if the market jumps.',
          'An order placed outside trading hours waits for the next session. Cancelling is a request to the market: an order can still fill before the request arrives. A market can also cancel or correct a trade afterwards, and we tell you when it does.',
          'Markets can be halted, and Brolga or its price feed can be unavailable. You may not always be able to trade when you want to.',
        ],
      },
      {
        heading: 'What it costs',
        paragraphs: [
          'Brokerage, regulatory fees, the currency conversion fee and the crypto spread are each listed on the ticket before you confirm, and again on your confirmation. ETFs have no brokerage, but other fees may apply, and each fund takes its own management fee.',
        ],
      },
      {
        heading: 'Tax',
        paragraphs: [
          "You are responsible for your own tax. Brolga's reports cover only what happened in Brolga, and say what they leave out.",
        ],
      },
      {
        heading: 'Your data',
        paragraphs: [
          'We collect your details to check your identity and run your accounts. They are encrypted in transit. You can export your data or ask us to delete it in Settings.',
          'The law makes us keep identity and transaction records for seven years. After a deletion we keep only those, out of everyday reach, and then destroy them.',
        ],
      },
    ],
  }),
};
