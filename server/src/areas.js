import { accountsArea } from './accounts/index.js';
import { alertsArea } from './alerts/index.js';
import { approvalsArea } from './approvals/index.js';
import { authArea } from './auth/index.js';
import { basketsArea } from './baskets/index.js';
import { catalogueArea } from './catalogue/index.js';
import { chartsArea } from './charts/index.js';
import { confirmationsArea } from './confirmations/index.js';
import { consoleArea } from './console/index.js';
import { controlsArea } from './controls/index.js';
import { corporateActionsArea } from './corporateActions/index.js';
import { cryptoArea } from './crypto/index.js';
import { disclosuresArea } from './disclosures/index.js';
import { exceptionsArea } from './exceptions/index.js';
import { importsArea } from './imports/index.js';
import { instrumentsArea } from './instruments/index.js';
import { venueAccountsArea } from './links/accounts/index.js';
import { linkStatesArea } from './links/states/index.js';
import { mailArea } from './mail/index.js';
import { marketArea } from './market/index.js';
import { notificationsArea } from './notifications/index.js';
import { onboardingArea } from './onboarding/index.js';
import { optionsArea } from './options/index.js';
import { ordersArea } from './orders/index.js';
import { paperArea } from './paper/index.js';
import { plansArea } from './plans/index.js';
import { privacyArea } from './privacy/index.js';
import { reportsArea } from './reports/index.js';
import { restoreArea } from './restore/index.js';
import { socketsArea } from './sockets/index.js';
import { systemArea } from './system/index.js';
import { transfersArea } from './transfers/index.js';
import { paymentsArea } from './transfers/payments/index.js';
import { statementsArea } from './transfers/statements/index.js';
import { venuesArea } from './venues/index.js';
import { watchlistArea } from './watchlist/index.js';
import { yieldsArea } from './yields/index.js';
import { BASE_SETTINGS } from './runtime/settings.js';

/**
 * An area is `{ name, settings, operations, setup }`. `setup(ctx)` defines its models, routes and jobs, and gives
 * the service that other areas reach as `ctx[name]`. Services load and start in this order, and stop in reverse.
 */
export const AREAS = [
  restoreArea,
  mailArea,
  authArea,
  approvalsArea,
  socketsArea,
  notificationsArea,
  disclosuresArea,
  instrumentsArea,
  importsArea,
  catalogueArea,
  marketArea,
  watchlistArea,
  accountsArea,
  controlsArea,
  exceptionsArea,
  ordersArea,
  venuesArea,
  linkStatesArea,
  venueAccountsArea,
  corporateActionsArea,
  confirmationsArea,
  onboardingArea,
  consoleArea,
  cryptoArea,
  reportsArea,
  plansArea,
  basketsArea,
  transfersArea,
  statementsArea,
  paymentsArea,
  yieldsArea,
  alertsArea,
  optionsArea,
  paperArea,
  chartsArea,
  privacyArea,
  systemArea,
];

export const SETTINGS = Object.assign({}, BASE_SETTINGS, ...AREAS.map(area => area.settings));
export const OPERATIONS = AREAS.flatMap(area => area.operations ?? []);
