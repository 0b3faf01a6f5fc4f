export const OPEN_STATUSES = ['submitted', 'working', 'partially_filled'];
export const ORDER_STATUSES = ['draft', ...OPEN_STATUSES, 'filled', 'cancelled', 'rejected'];
export const ORDER_TABS = ['open', 'filled', 'cancelled'];

const NEXT_STATUSES = {
  draft: ['submitted'],
  // Some venues fill without acknowledging first.
  submitted: ['working', 'partially_filled', 'filled', 'cancelled', 'rejected'],
  working: ['partially_filled', 'filled', 'cancelled', 'rejected'],
  // Back to working when the venue busts its only fill.
  partially_filled: ['working', 'filled', 'cancelled'],
  // A bust leaves it short, and an ended order never reopens.
  filled: ['cancelled'],
  // A late fill can complete it.
  cancelled: ['filled'],
  // The venue traded it after all, in full or in part.
  rejected: ['filled', 'cancelled'],
};

export const isOpen = order => OPEN_STATUSES.includes(order.status);
export const canBecome = (from, to) => from === to || NEXT_STATUSES[from].includes(to);
