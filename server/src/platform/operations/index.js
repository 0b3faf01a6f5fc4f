import { found, invalidRequest } from '#core/refusal';
import { models } from './models.js';

/** What operators can do, from the `brolga` command and the console alike, and the append-only log of it. */
function setup(ctx) {
  const definitions = [];
  const { OperationsLogEntry: LogEntry } = ctx.db.models;

  /**
   * The log outlives a customer's deletion, so `subject` and `detail` name people by id only. What staff type goes in
   * `detail.reason` or `detail.note`, which are erased with the customer whose thing the `subject` is.
   */
  const record = ({ actor, action, subject = null, detail = {} }) =>
    LogEntry.create({ at: ctx.clock.now(), actor, action, subject, detail });

  return {
    definitions,
    /** An operation runs with the context of the area that defines it. */
    add: (operation, itsCtx) => definitions.push({ ...operation, run: operation.run.bind(operation, itsCtx) }),
    record,
    /**
     * Gives `{ message, ok, ...}`. An operation that is not `readOnly` is logged once it has been accepted,
     * with its input or else the `logged` that it gives.
     */
    async run(name, given, { actor, progress = () => {} }) {
      const operation = found(
        definitions.find(definition => definition.name === name),
        'Operation',
      );
      const { success, data: input, error } = operation.input.safeParse(given);
      if (!success) throw invalidRequest(error);
      const result = await operation.run(input, { actor, progress });
      if (!operation.readOnly)
        await record({ actor, action: name, subject: result.subject, detail: result.logged ?? input });
      return { ok: true, ...result };
    },
  };
}

export const operationsArea = { name: 'operations', needs: ['db'], models, setup };
