import { createDatabaseStore, Replaced } from '../fix/databaseStore.js';
import { createInitiator } from '../fix/initiator.js';
import { withoutSecrets } from '../fix/problems.js';
import { Type } from '../fix/tags.js';
import { createReportReader } from './readReports.js';
import { createInstructionWriter } from './writeInstruction.js';

const SWEEP_EVERY_MS = 5000;
const MOST_BOOKING_ATTEMPTS = 3;
const PROVE_ARRIVAL = ['accepted', 'fill', 'done', 'cancelled', 'rejected'];

/** One broker's or crypto provider's order connection. */
export function createVenueLink(ctx, config) {
  const { db, bus, clock, log } = ctx;
  const { name } = config;
  const store = createDatabaseStore(db, name);
  const write = createInstructionWriter(config);
  const reader = createReportReader(config, store);
  // After a batch fails, its messages are tried one at a time. `attempts` counts the failures of the one that is next.
  let trouble = { suspects: 0, attempts: 0 };
  let host;
  let sweeper;

  const setAside = (message, why) =>
    ctx.exceptions.raise({
      key: `unreadable ${name} ${message.seq} ${message.get('SendingTime')?.replace(/\W/g, '')}`,
      kind: 'unreadable_report',
      message: `${name} sent a message that was not booked, because ${why}. Check it against the venue's statement.`,
      detail: { message: withoutSecrets(String(message), config).slice(0, 4000) },
    });

  async function book(messages, save) {
    const reports = [];
    const unread = [];
    for (const message of messages) {
      for (const report of await reader.read(message)) {
        if (report.kind === 'unreadable') unread.push([message, report.why]);
        else reports.push(report);
      }
    }
    const answered = reports.filter(({ kind }) => PROVE_ARRIVAL.includes(kind)).map(report => report.order_id ?? '');
    await host.onReports(reports, async () => {
      await save(answered);
      for (const [message, why] of unread) await setAside(message, why);
    });
  }

  /** One report that can never be booked must not hold up everyone else's, so in the end it goes to a person. */
  async function receive(messages, save) {
    try {
      if (trouble.attempts < MOST_BOOKING_ATTEMPTS) await book(messages, save);
      else
        await book(messages, save).catch(() =>
          db.transaction(() => save().then(() => setAside(messages[0], 'booking it kept failing'))),
        );
      trouble = { suspects: Math.max(0, trouble.suspects - messages.length), attempts: 0 };
    } catch (error) {
      const isAlone = messages.length === 1 && !(error instanceof Replaced);
      trouble = { suspects: Math.max(trouble.suspects, messages.length), attempts: isAlone ? trouble.attempts + 1 : 0 };
      throw error;
    }
  }

  /** Of messages that never reached the venue, holds back the orders that have since been cancelled or run out of time. */
  async function withdrawUnwanted(messages) {
    const orderIds = messages.filter(({ type }) => type === Type.NewOrderSingle).map(message => message.order_id);
    const unwanted = orderIds.length > 0 ? await host.unwanted(orderIds) : [];
    if (unwanted.length === 0) return;
    const ending = { kind: 'cancelled', cum_qty: '0', is_expiry: true, at: clock.now() };
    await host.onReports(
      unwanted.map(order_id => ({ ...ending, order_id })),
      () => store.withdraw(unwanted),
    );
  }

  /** Sends what was staged while the link was down, or by a transaction whose flush never came. */
  const sweep = session =>
    session.inTurn(async () => {
      const staged = await store.staged();
      await withdrawUnwanted(staged);
      if (staged.length > 0) session.flush();
    });

  const connection = createInitiator({
    config,
    store,
    log,
    app: {
      takes: reader.types,
      receive,
      batchSize: () => (trouble.suspects > 0 ? 1 : undefined),
      beforeResend: withdrawUnwanted,
      // Nothing new is sent until each side has all that it missed.
      onLogon: async session => (await session.probe()) && sweep(session).then(() => true),
      onUp() {
        flush();
        host.onUp();
      },
    },
  });

  function flush() {
    if (connection.isUp()) connection.session().flush();
  }

  bus.subscribe('link_staged', link => link === name && flush());

  return {
    connection,
    takesAmounts: config.takesAmounts,
    takesStatusRequests: config.takesStatusRequests,
    takesExercises: config.takesExercises,
    isUp: connection.isUp,
    stage: instructions => store.stage(instructions.map(instruction => write(instruction, clock.now()))),
    flush: () => (sweeper ? flush() : bus.publish('link_staged', name)),
    settled: async () => connection.session()?.idle(),
    start(given) {
      host = given;
      connection.start();
      sweeper = setInterval(() => connection.isUp() && sweep(connection.session()), SWEEP_EVERY_MS);
    },
    stop() {
      sweeper = clearInterval(sweeper);
      return connection.stop();
    },
  };
}
