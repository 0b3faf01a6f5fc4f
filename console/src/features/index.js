import { casesFeature } from './cases';
import { customersFeature } from './customers';
import { importsFeature } from './imports';
import { linksFeature } from './links';
import { logFeature } from './log';
import { mailFeature } from './mail';
import { movesFeature } from './moves';
import { privacyFeature } from './privacy';
import { reconcileFeature } from './reconcile';
import { recoveriesFeature } from './recoveries';
import { restoreFeature } from './restore';
import { supportFeature } from './support';
import { todayFeature } from './today';
import { tradingFeature } from './trading';
import { transfersFeature } from './transfers';

/**
 * In the rail's order. A feature is `{ icon, title, pages: [{ path, component, tab, queue }], strings }`.
 * A `queue` is the list route of what waits on that page, which Today and the rail count. `strings` loads under the feature's name.
 */
export const FEATURES = {
  today: todayFeature,
  cases: casesFeature,
  customers: customersFeature,
  support: supportFeature,
  recoveries: recoveriesFeature,
  trading: tradingFeature,
  transfers: transfersFeature,
  moves: movesFeature,
  reconcile: reconcileFeature,
  imports: importsFeature,
  privacy: privacyFeature,
  links: linksFeature,
  mail: mailFeature,
  restore: restoreFeature,
  log: logFeature,
};
