const OPEN_STATUSES = ['submitted', 'working', 'partially_filled'];
export const ORDER_STATUSES = ['draft', ...OPEN_STATUSES, 'filled', 'cancelled', 'rejected'];
export const ORDER_TABS = ['open', 'filled', 'cancelled'];

export const isOpen = order => OPEN_STATUSES.includes(order.status);

/** Its `source_id` is the stop that placed it. */
export const isStopSale = order => order.source === 'manual' && Boolean(order.source_id);
