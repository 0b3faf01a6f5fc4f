import { formatMoney } from '@brolga/core/format';
import { useTranslation } from 'react-i18next';
import { usePreference } from '../../hooks';
import { EmptyState, IconButton } from '../../shared';
import { store } from '../../store';

const HIDDEN = '••••••';

// An amount, or units as in "3 VOO" and "3 at". Dates stay readable.
const FIGURES = /\b\d[\d,]*(\.\d+|(?= (at|of|units?|[A-Z][A-Z\d]*)\b))/g;

const useMaskPreference = () => usePreference('hidesBalances', false);

export const useIsMasked = () => useMaskPreference()[0];

/** Gives a function that passes a figure through, or hides it while the user has hidden their balances. */
export function useMask() {
  const isMasked = useIsMasked();
  return figure => (isMasked ? HIDDEN : figure);
}

/** `formatMoney`, hidden along with the user's balances. */
export function useMoney() {
  const mask = useMask();
  return (amount, currency) => mask(formatMoney(amount, currency));
}

const maskerWithin = isMasked => sentence => (isMasked ? sentence.replace(FIGURES, HIDDEN) : sentence);

/** Like `useMask`, for the figures in a sentence that the server wrote. */
export const useMaskWithin = () => maskerWithin(useIsMasked());

/** `useMaskWithin` for what is shown outside a screen, such as a toast. */
export const maskWithin = sentence => maskerWithin(store.getState().preferences.hidesBalances)(sentence);

/** Stands in for a document that is all figures, such as a report. */
export function UnlessMasked({ children }) {
  const { t } = useTranslation('accounts');
  const [isMasked, setIsMasked] = useMaskPreference();
  if (!isMasked) return children;
  const show = { title: t('showBalances'), variant: 'secondary', onPress: () => setIsMasked(false) };
  return <EmptyState icon="eye-off-outline" title={t('balancesHidden')} action={show} style={{ flexGrow: 1 }} />;
}

export function MaskButton() {
  const { t } = useTranslation('accounts');
  const [isMasked, setIsMasked] = useMaskPreference();
  return (
    <IconButton
      icon={isMasked ? 'eye-off-outline' : 'eye-outline'}
      label={t(isMasked ? 'showBalances' : 'hideBalances')}
      tone="muted"
      size={17}
      onPress={() => setIsMasked(!isMasked)}
    />
  );
}
