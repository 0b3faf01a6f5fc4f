/** The sentence that every confirmation and report carries. */
export const entitiesStatement = ({ broker, provider }) =>
  `Crypto is provided by ${provider}, a separate legal entity from the share broker, ${broker}.`;
