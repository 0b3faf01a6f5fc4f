// i18next shows a key that it lacks as "namespace:key", and leaves the braces around a value that it was not given.
export const UNFINISHED_TEXT = /\b[a-z]+:[a-zA-Z]|\{\{|\b(undefined|NaN)\b|\[object /;
