import { FX_SYMBOL } from '#core/instruments/symbols';
import { invalidRequest, Refusal } from '#core/refusal';
import { refusalSchema, symbol, z } from '#platform/http';
import { rateLimited } from '#platform/rateLimits';
import { quoteSchema } from '#market/prices';
import { MAX_SYMBOLS, MESSAGE_RATE } from './limits.js';

const symbolsSchema = z.array(symbol, 'Send an array of symbols');

export function documentSubscriptions({ socketEvent }) {
  const fromClient = summary => ({ from: 'client', summary, schema: symbolsSchema });
  socketEvent('subscribe', fromClient(`Start quotes for these symbols, up to ${MAX_SYMBOLS} on a connection`));
  socketEvent('unsubscribe', fromClient('Stop quotes for these symbols'));
  socketEvent('quote', { from: 'server', summary: "A subscribed symbol's latest quote", schema: quoteSchema });
  socketEvent('refusal', { from: 'server', summary: 'Why a message was refused', schema: refusalSchema });
}

function limitMessageRate(socket) {
  let windowEnds = 0;
  let count = 0;
  socket.onAny(() => {
    const now = performance.now();
    if (now > windowEnds) [windowEnds, count] = [now + MESSAGE_RATE.seconds * 1000, 0];
    count += 1;
    if (count <= MESSAGE_RATE.points) return;
    socket.emit('refusal', rateLimited(windowEnds - now).toJSON());
    socket.disconnect(true);
  });
}

/** Answers one client's `subscribe` and `unsubscribe`. An acknowledgement, if asked for, gives the outcome. */
export function takeSubscriptions(ctx, socket, subscriber) {
  const isKnown = name => name === FX_SYMBOL || Boolean(ctx.instruments.get(name));

  /** `handle` gives a Refusal, or nothing if all went well. */
  const on = (event, handle) =>
    socket.on(event, (payload, acknowledge) => {
      const { data, error } = symbolsSchema.safeParse(payload);
      const refusal = (error ? invalidRequest(error) : handle([...new Set(data)]))?.toJSON();
      if (refusal) socket.emit('refusal', refusal);
      if (typeof acknowledge !== 'function') return;
      acknowledge(refusal ?? { subscribed: subscriber.symbols.size, unknown: data.filter(name => !isKnown(name)) });
    });

  limitMessageRate(socket);
  on('unsubscribe', subscriber.unsubscribe);
  on('subscribe', symbols => {
    const known = symbols.filter(isKnown);
    if (subscriber.symbols.size + known.filter(name => !subscriber.symbols.has(name)).length > MAX_SYMBOLS) {
      return new Refusal('limit_reached', `A connection can follow up to ${MAX_SYMBOLS} symbols.`);
    }
    return subscriber.subscribe(known);
  });
  socket.on('disconnect', subscriber.leave);
}
