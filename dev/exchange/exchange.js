import { EventEmitter } from 'node:events';
import { sandboxFile } from '../store/files.js';
import { openJournal } from '../store/journal.js';
import { createCustody } from './custody.js';
import { createExercises } from './exercises.js';
import { startAcceptor } from './fix/acceptor.js';
import { createGateways, linkSettingsFor } from './fix/gateways.js';
import { createMarket } from './market.js';
import { createOrderBook } from './orderBook.js';
import { createPins } from './pins.js';

const TICK_MS = 1000;

/**
 * The simulated brokers, crypto provider and feeds, speaking FIX on loopback, with a store of their own.
 * It needs no Brolga server: `linkSettings()` gives the environment that points one at it.
 */
export async function startExchange({ dataDir, clock = { now: () => new Date() }, port, findInstrument, validatorOf }) {
  const journal = openJournal(sandboxFile(dataDir, 'exchange.journal'));
  const events = new EventEmitter();
  const faults = { broker: null, feed: null };
  const pins = createPins(journal, clock);
  const halts = journal.table('halts');
  const market = createMarket({ clock, pins, findInstrument });
  const parts = {
    journal,
    clock,
    market,
    pins,
    halts,
    faults,
    events,
    report: (...args) => events.emit('report', ...args),
  };
  const orders = createOrderBook(parts);
  const exercises = createExercises(parts);
  const custody = createCustody(parts, orders);
  const gateways = createGateways({ ...parts, orders, exercises }, validatorOf);
  const acceptor = await startAcceptor(gateways, { port });

  /** Brings quotes and orders up to the clock, and makes every change so far durable. */
  function tick() {
    events.emit('tick');
    orders.sweep();
    exercises.sweep();
    journal.commit();
  }

  /** Sends a symbol's quote again, changed or not. Without a symbol, sends them all. */
  function requote(symbol) {
    events.emit('requote', symbol);
    tick();
  }

  const timer = setInterval(tick, TICK_MS);

  return {
    ...parts,
    orders,
    custody,
    gateways,
    tick,
    requote,
    linkSettings: options => linkSettingsFor(acceptor.port, options),
    /** Fixes `{ bid, ask, last, size }`. Without a quote, lets the price move again. */
    pin(symbol, quote) {
      if (quote) pins.set(symbol, quote);
      else pins.remove(symbol);
      requote(symbol);
    },
    setHalt(symbol, halted) {
      if (halted) halts.set(symbol, true);
      else halts.delete(symbol);
      events.emit('halt', symbol);
    },
    setFaults(changes) {
      Object.assign(faults, changes);
      for (const gateway of gateways) if (gateway.isDown()) gateway.session?.drop('The exchange is down');
    },
    async close() {
      clearInterval(timer);
      await acceptor.close();
      journal.close();
    },
  };
}
