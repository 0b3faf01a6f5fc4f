/** The value of the first `[value, pattern]` rule that the text matches, or null. */
export const firstMatch = (rules, text) => (text && rules.find(([, pattern]) => pattern.test(text))?.[0]) || null;
