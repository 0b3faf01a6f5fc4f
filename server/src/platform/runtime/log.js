import pino from 'pino';

// Database errors carry their SQL parameters and row values, so only these fields of an error are kept.
const describeError = error => ({
  type: error.name,
  code: error.code ?? error.parent?.code,
  message: error.sql ? error.message.replace(/: ".*"$/s, '') : error.message,
  stack: error.stack
    ?.split('\n')
    .filter(line => line.startsWith('    at '))
    .join('\n'),
});

export const createLog = level =>
  pino({ level, base: { pid: process.pid }, serializers: { err: describeError } }, process.stderr);
