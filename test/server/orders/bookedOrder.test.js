import { expect, test } from 'vitest';
import { BookedOrder } from '../../../server/src/trading/orders/bookedOrder.js';

test.each(['status', 'held', 'send_at', 'sent_at', 'venue_ending', 'ended_at'])('%s cannot be amended', field => {
  expect(() => new BookedOrder().amend({ qty: '1', [field]: null })).toThrow(
    `Only an event changes an order's ${field}`,
  );
});
