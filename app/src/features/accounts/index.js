import { strings } from './strings';

export { AccountBadge, PaperBadge, PaperBanner } from './AccountBadge';
export { AccountScreen } from './AccountScreen';
export { AccountSwitcher } from './AccountSwitcher';
export { AccountTotal } from './AccountTotal';
export { Blockers } from './Blockers';
export { MaskButton, maskWithin, UnlessMasked, useIsMasked, useMask, useMaskWithin, useMoney } from './masking';
export { NoAccount } from './NoAccount';
export {
  accountListQuery,
  accountPartQuery,
  changeAccount,
  isPaper,
  useAccountAction,
  useAccountList,
  useAccountOf,
  useAccountPart,
  useAccounts,
  useCurrentAccount,
  useDailyValues,
  usePositions,
} from './queries';
export { can, IfCan } from './roles';
export { byValue, useFxRate, useLivePosition, useValuation, useValuations } from './useValuation';
export { WithAccount } from './WithAccount';

export default { strings };
