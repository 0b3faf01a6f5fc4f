/** What the holder of each kind of account declares before it may hold crypto, by key. */
export const DECLARATIONS = {
  individual: {
    risk: 'I understand that I could lose my full investment, and I am buying crypto for myself.',
  },
  smsf: {
    deed: "The fund's trust deed allows it to invest in crypto.",
    strategy: "The fund's investment strategy allows it to invest in crypto.",
    sole_purpose: 'The fund will hold crypto solely to provide retirement benefits for its members.',
  },
  trust: {
    deed: 'The trust deed allows the trust to invest in crypto.',
  },
  company: {
    authorised: "The company's directors have authorised it to invest in crypto.",
  },
};
