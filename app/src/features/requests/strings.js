export const strings = {
  kinds: {
    orders: 'order',
    transfers: 'transfer',
    moves: 'transfer of holdings',
    plans: 'plan',
    plan_edits: 'plan change',
    baskets: 'basket',
    runs: 'investment',
    rebalances: 'rebalance',
    stops: 'stop',
    stop_edits: 'stop change',
  },
  checking: {
    title: 'Checking on your {{kind}}',
    message:
      'No answer came, so it may or may not have gone through. We keep asking, and will tell you as soon as we know.',
    hide: 'Keep checking in the background',
  },
  unsent: {
    title: 'Your {{kind}} has not reached us',
    message: 'No money has moved. You can send it again: it can only ever go through once.',
    resend: 'Send it again',
    callOff: 'Don’t send it',
  },
  expired: {
    title: 'Your {{kind}} has not reached us',
    message: 'No money has moved. Its price is now out of date, so review it afresh if you still want it.',
    callOff: 'OK',
  },
  signedOut: {
    title: 'Your last {{kind}} has not reached us',
    message: 'You sent it before you were signed out. No money has moved, so start again if you still want it.',
    callOff: 'OK',
  },
  found: 'Your {{kind}} reached us',
  calledOff: 'Your {{kind}} did not go through',
  waiting: 'Checking whether your last {{kind}} went through…',
};
