/** The places where one feature's screen shows what others bring. After each, the props that its entries get. */
export const SLOTS = [
  'app.overlays',
  'desktop.header',
  'rail.items',
  'rail.footer',
  'home.actions',
  'home.prompts', // account
  'home.shortcuts',
  'markets.tabs', // search, filter, onSearchAll
  'instrument.actions', // instrument
  'instrument.chart', // instrument, height. An entry's prefetch(symbol) runs before the screen is drawn.
  'instrument.sections', // instrument, account, compact; and prefetch, as above
  'chart.levels', // instrument, onPrices; the frame comes from useChartFrame
  'ticket.gates', // instrument, account
  'ticket.panels', // instrument, account, order, estimate
  'ticket.tabs', // instrument
  'orders.tabs', // account, brief
  'order.sections', // order
  'stop.sections', // stop
  'transfer.sections', // transfer
  'move.sections', // move
  'plan.sections', // plan, account
  'debit.sections', // debit: a plan's debit request, with the plan's account_id
  'legs.notices', // legs, of a plan or basket
  'portfolio.tabs', // account
  'portfolio.sections', // account, positions
  'holding.panels', // account, instrument
  'holding.tabs', // account, instrument
  'costs.notices', // account, and perhaps one instrument. Wherever a cost or gain is shown.
  'settings.profile', // user
  'settings.rows',
];
