import { dec } from './money.js';

const DECIMAL = /^\d+\.\d+$/;

// A form and a validated request spell the same values differently: 60 and "60.00", absent and null.
function canonical(value) {
  if (value?.toJSON) return canonical(value.toJSON());
  if (Array.isArray(value)) return value.map(canonical);
  if (value && typeof value === 'object') {
    const names = Object.keys(value).filter(name => value[name] !== undefined && value[name] !== null);
    return Object.fromEntries(names.sort().map(name => [name, canonical(value[name])]));
  }
  return typeof value === 'number' || DECIMAL.test(value) ? dec(value).toFixed() : value;
}

/** Names exactly what the user approves. The app and the server each build it, and the two must agree. */
export const approvalSubject = (action, fields = {}) => `${action} ${JSON.stringify(canonical(fields))}`;

export const actionOf = subject => subject.split(' ', 1)[0];
export const fieldsOf = subject => JSON.parse(subject.slice(actionOf(subject).length));
