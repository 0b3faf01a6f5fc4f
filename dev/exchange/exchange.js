import { EventEmitter } from 'node:events';
import { sandboxFile } from '../store/files.js';
import { openJournal } from '../store/journal.js';
import { createExercises } from './exercises.js';
import { createMarket } from './market.js';
import { createOrderBook } from './orderBook.js';
import { createPins } from './pins.js';

const TICK_MS = 1000;

/**
 * The simulated brokers, crypto provider and feed, with a store of their own.
 * Events: `report` (kind, order, detail), `tick`, `halt` (symbol, halted) and `faults`.
 */
export function openExchange({ dataDir, clock, findInstrument }) {
  const journal = openJournal(sandboxFile(dataDir, 'exchange.journal'));
  const events = new EventEmitter();
  const faults = { broker: null, feed: null };
  const pins = createPins(journal, clock);
  const halts = journal.table('halts');
  const market = createMarket({ clock, pins, findInstrument });
  const parts = { journal, clock, market, pins, halts, faults, report: (...args) => events.emit('report', ...args) };
  const orders = createOrderBook(parts);
  const exercises = createExercises(parts);
  let timer;

  function tick() {
    events.emit('tick');
    orders.sweep();
    exercises.sweep();
    journal.commit();
  }

  return {
    ...parts,
    events,
    orders,
    exercises,
    /** Brings quotes and orders up to the clock, and makes every change so far durable. */
    tick,
    setHalt(symbol, halted) {
      if (halted) halts.set(symbol, true);
      else halts.delete(symbol);
      events.emit('halt', symbol, halted);
    },
    setFaults(changes) {
      Object.assign(faults, changes);
      events.emit('faults');
    },
    start: () => void (timer = setInterval(tick, TICK_MS)),
    close() {
      clearInterval(timer);
      journal.close();
    },
  };
}
