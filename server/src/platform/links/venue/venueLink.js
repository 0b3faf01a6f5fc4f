import { isOutage } from '#platform/db';
import { createInitiator, echoOf, Replaced, Type, withoutSecrets } from '#platform/fix';
import { noteGap } from '../sql.js';
import { createDatabaseStore } from './databaseStore.js';
import { reviewGaps } from './missedReports.js';
import { createReportReader } from './readReports.js';
import { createStager } from './stageInstructions.js';

const SWEEP_EVERY_MS = 5000;
const MOST_BOOKING_ATTEMPTS = 3;
const PROVE_ARRIVAL = ['received', 'accepted', 'fill', 'done', 'cancelled', 'rejected'];

/** One broker's or crypto provider's order connection. */
export function createVenueLink(ctx, config) {
  const { db, bus, clock, log } = ctx;
  const { name } = config;
  const store = createDatabaseStore(db, name);
  const stager = createStager(ctx, config, store);
  const reader = createReportReader(config, store);
  // After a batch fails, its messages are tried one at a time. `attempts` counts the failures of the one that is next.
  let trouble = { suspects: 0, attempts: 0 };
  let host;
  let sweeper;
  let hasUnaddressed = false;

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
    const answered = new Map();
    for (const message of messages) {
      for (const { venue_order_id, ...report } of await reader.read(message)) {
        const { kind, order_id } = report;
        if (order_id && PROVE_ARRIVAL.includes(kind))
          answered.set(order_id, answered.get(order_id) ?? venue_order_id ?? null);
        if (kind === 'unreadable') unread.push([message, report.why]);
        else if (kind === 'news') log.info({ link: name, text: echoOf(report.reason) }, 'news from the venue');
        else if (kind !== 'received') reports.push(report);
      }
    }
    let hasStaged = false;
    await host.onReports(reports, async () => {
      await save(answered);
      hasStaged = await stager.stageWaiting(answered.keys());
      for (const [message, why] of unread) await setAside(message, why);
    });
    if (hasStaged) flush();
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
      const isAlone = messages.length === 1 && !(error instanceof Replaced) && !isOutage(error);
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

  /** Ends the orders, and hands to operations the exercises, of accounts that the venue has given no number. */
  async function refuseUnaddressed() {
    const messages = await store.unaddressed();
    if (messages.length === 0) return;
    const reason = 'this account is not open with it yet';
    const kindOf = type => (type === Type.NewOrderSingle ? 'rejected' : 'exercise_refused');
    await host.onReports(
      messages.map(({ type, order_id }) => ({ kind: kindOf(type), order_id, reason, cum_qty: '0', at: clock.now() })),
      () => store.withdraw(messages.map(message => message.order_id)),
    );
  }

  /** Sends what was staged while the link was down, or by a transaction whose flush never came. */
  const sweep = session =>
    session.inTurn(async () => {
      await refuseUnaddressed();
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
      async onLogon(session) {
        if (!(await session.probe())) return false;
        session.inTurn(() => reviewGaps(ctx, config, store));
        return sweep(session).then(() => true);
      },
      async onGap(cause) {
        await noteGap(db, name, cause);
        // As after a logon, the books then ask about every open order.
        if (connection.isUp())
          connection.session().inTurn(async () => (await reviewGaps(ctx, config, store)) && host.onUp());
      },
      onDown: stager.forgetWaiting,
      onUp() {
        flush();
        host.onUp();
      },
    },
  });

  /**
   * It resolves once all has gone, which waits for the link's pace and for the reports that have arrived to be booked.
   * So orders queue in the books, where a customer's own go first.
   */
  function flush() {
    return connection.isUp() && connection.session().flush();
  }

  async function stage(instructions) {
    if (await db.transaction(() => stager.stage(instructions))) hasUnaddressed = true;
  }

  async function send() {
    if (!sweeper) return bus.publish('link_staged', name);
    if (hasUnaddressed && connection.isUp()) sweep(connection.session());
    hasUnaddressed = false;
    return flush();
  }

  bus.subscribe('link_staged', link => link === name && flush());

  return {
    connection,
    takesAmounts: config.takesAmounts,
    takesStatusRequests: config.takesStatusRequests,
    takesExercises: config.takesExercises,
    hasAccountNumbers: config.hasAccountNumbers,
    messagesPerSecond: config.messagesPerSecond,
    isUp: connection.isUp,
    stage,
    flush: send,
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
