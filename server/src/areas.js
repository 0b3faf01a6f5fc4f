import { busArea } from '#platform/bus';
import { dbArea } from '#platform/db';
import { exceptionsArea } from '#platform/exceptions';
import { httpArea } from '#platform/http';
import { jobsArea } from '#platform/jobs';
import { leadershipArea } from '#platform/leadership';
import { linksArea } from '#platform/links';
import { mailArea } from '#platform/mail';
import { operationsArea } from '#platform/operations';
import { rateLimitsArea } from '#platform/rateLimits';
import { restoreHoldArea } from '#platform/restoreHold';
import { BASE_SETTINGS } from '#platform/runtime';
import { uploadsArea } from '#platform/uploads';
import { accessArea } from '#identity/access';
import { approvalsArea } from '#identity/approvals';
import { authArea } from '#identity/auth';
import { disclosuresArea } from '#identity/disclosures';
import { notificationsArea } from '#identity/notifications';
import { reviewersArea } from '#identity/reviewers';
import { securityArea } from '#identity/security';
import { alertsArea } from '#market/alerts';
import { chartsArea } from '#market/charts';
import { controlsArea } from '#market/controls';
import { dividendsArea } from '#market/dividends';
import { instrumentsArea } from '#market/instruments';
import { pricesArea } from '#market/prices';
import { socketsArea } from '#market/sockets';
import { watchlistArea } from '#market/watchlist';
import { accountsArea } from '#money/accounts';
import { booksArea } from '#money/books';
import { membersArea } from '#money/members';
import { onboardingArea } from '#money/onboarding';
import { secondApprovalsArea } from '#money/secondApprovals';
import { transfersArea } from '#money/transfers';
import { yieldsArea } from '#money/yields';
import { confirmationsArea } from '#trading/confirmations';
import { corporateActionsArea } from '#trading/corporateActions';
import { holdingTransfersArea } from '#trading/holdingTransfers';
import { optionsArea } from '#trading/options';
import { ordersArea } from '#trading/orders';
import { paperArea } from '#trading/paper';
import { stopsArea } from '#trading/stops';
import { tradeHistoryArea } from '#trading/tradeHistory';
import { venueAccountsArea } from '#trading/venueAccounts';
import { venuesArea } from '#trading/venues';
import { catalogueArea } from '#products/catalogue';
import { cryptoArea } from '#products/crypto';
import { debitsArea } from '#products/debits';
import { performanceArea } from '#products/performance';
import { incomeArea } from '#products/income';
import { orderHistoryArea } from '#products/orderHistory';
import { plansArea } from '#products/plans';
import { reportsArea } from '#products/reports';
import { accountDetailsArea } from '#office/accountDetails';
import { customersArea } from '#office/customers';
import { daysArea } from '#office/days';
import { helpArea } from '#office/help';
import { importsArea } from '#office/imports';
import { linkStatesArea } from '#office/linkStates';
import { privacyArea } from '#office/privacy';
import { reconciliationsArea } from '#office/reconciliations';
import { recoveriesArea } from '#office/recoveries';
import { restoreArea } from '#office/restore';
import { supportArea } from '#office/support';
import { systemArea } from '#office/system';

/**
 * An area is `{ name, needs, models, settings, operations, setup }`, in the folder of its group. `setup(ctx)` adds its
 * routes, jobs and hooks, and gives its service. It can need, and import, only areas that are listed before it.
 */
export const GROUPS = {
  platform: [
    dbArea,
    busArea,
    restoreHoldArea,
    jobsArea,
    leadershipArea,
    rateLimitsArea,
    operationsArea,
    httpArea,
    uploadsArea,
    exceptionsArea,
    linksArea,
    mailArea,
  ],
  identity: [authArea, accessArea, approvalsArea, securityArea, reviewersArea, notificationsArea, disclosuresArea],
  market: [
    instrumentsArea,
    controlsArea,
    pricesArea,
    dividendsArea,
    socketsArea,
    watchlistArea,
    alertsArea,
    chartsArea,
  ],
  money: [booksArea, accountsArea, secondApprovalsArea, onboardingArea, membersArea, yieldsArea, transfersArea],
  trading: [
    ordersArea,
    stopsArea,
    corporateActionsArea,
    venueAccountsArea,
    venuesArea,
    confirmationsArea,
    optionsArea,
    holdingTransfersArea,
    tradeHistoryArea,
    paperArea,
  ],
  products: [
    catalogueArea,
    cryptoArea,
    plansArea,
    debitsArea,
    orderHistoryArea,
    reportsArea,
    incomeArea,
    performanceArea,
  ],
  office: [
    importsArea,
    customersArea,
    helpArea,
    supportArea,
    recoveriesArea,
    linkStatesArea,
    reconciliationsArea,
    daysArea,
    systemArea,
    privacyArea,
    accountDetailsArea,
    restoreArea,
  ],
};

export const AREAS = Object.values(GROUPS).flat();
export const SETTINGS = Object.assign({}, BASE_SETTINGS, ...AREAS.map(area => area.settings));
export const MODELS = Object.assign({}, ...AREAS.map(area => area.models));
export const OPERATIONS = AREAS.flatMap(area => area.operations ?? []);
