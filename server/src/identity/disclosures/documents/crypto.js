export const crypto = {
  version: '1.1',
  // Its successor adds only the risk of sending coins, which each transfer warns of.
  standing: ['1.0'],
  title: 'Crypto risk warning',
  write: ({ broker, provider }) => ({
    summary: 'Crypto is high risk. You could lose your full investment.',
    sections: [
      {
        heading: 'A separate company provides crypto',
        paragraphs: [
          `Crypto trading is provided by ${provider}, a separate legal entity from the share broker, ${broker}.`,
          `Your crypto orders go only to ${provider}, which also holds the coins for the account that bought them. ${broker} does not hold or guarantee them.`,
        ],
      },
      {
        heading: 'Prices can collapse',
        paragraphs: [
          'A coin can lose most of its value within hours, and can become worthless. Most coins have no earnings or assets behind them. Crypto trades at all hours, so prices move while you are not watching.',
          'In a fast market there may be no buyer, and the provider can halt or stop offering a coin.',
        ],
      },
      {
        heading: 'You have fewer protections',
        paragraphs: [
          'Coins are not bank deposits, and no government guarantees them. The protections that apply to shares may not apply. If the provider fails, or coins are stolen, you may not get them back. The law on crypto is still changing.',
        ],
      },
      {
        heading: 'What it costs',
        paragraphs: [
          'There is no brokerage. You buy a little above the market price and sell a little below it. This is the spread, and the ticket shows it in percent and in dollars before you confirm.',
          'Coins are priced in US dollars. Paying in Australian dollars adds a currency conversion fee.',
        ],
      },
      {
        heading: 'Sending and receiving coins',
        paragraphs: [
          'Coins can go to and come from only a wallet that belongs to the holder of the account. They cannot move between your accounts. A transfer cannot be called back, and coins sent to a wrong address or over a wrong network can be lost for good.',
        ],
      },
      {
        heading: 'SMSFs, trusts and companies',
        paragraphs: [
          "An SMSF's deed and investment strategy must both allow crypto, and the fund must hold it solely to provide retirement benefits. A trust's deed must allow it. A company's directors must authorise it. We ask you to declare this for each account.",
        ],
      },
      {
        heading: 'Tax',
        paragraphs: [
          'Each sale can make a capital gain or loss, worked out in Australian dollars. This is general information and not personal or tax advice.',
        ],
      },
    ],
  }),
};
