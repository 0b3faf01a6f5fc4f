import accounts from './accounts';
import activity from './activity';
import alerts from './alerts';
import approval from './approval';
import auth from './auth';
import baskets from './baskets';
import cash from './cash';
import charts from './charts';
import confirmations from './confirmations';
import crypto from './crypto';
import debits from './debits';
import disclosures from './disclosures';
import etfs from './etfs';
import help from './help';
import holdings from './holdings';
import home from './home';
import income from './income';
import instrument from './instrument';
import moves from './moves';
import members from './members';
import notifications from './notifications';
import onboarding from './onboarding';
import options from './options';
import orders from './orders';
import paper from './paper';
import plans from './plans';
import portfolio from './portfolio';
import privacy from './privacy';
import reports from './reports';
import requests from './requests';
import search from './search';
import settings from './settings';
import stops from './stops';
import ticket from './ticket';
import tradeFiles from './tradeFiles';
import watchlist from './watchlist';

/**
 * Every feature's manifest. Its key here is also the i18next namespace of its strings.
 * A feature may import only those above it, and shows itself in the others through their slots.
 */
export const features = {
  accounts,
  approval,
  auth,
  disclosures,
  instrument,
  notifications,
  alerts,
  charts,
  watchlist,
  search,
  etfs,
  orders,
  requests,
  stops,
  ticket,
  cash,
  portfolio,
  paper,
  options,
  plans,
  debits,
  baskets,
  reports,
  confirmations,
  holdings,
  income,
  crypto,
  members,
  onboarding,
  tradeFiles,
  moves,
  privacy,
  help,
  settings,
  home,
  activity,
};
