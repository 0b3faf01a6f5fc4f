import { useTranslation } from 'react-i18next';
import { usePreference } from '../../hooks';
import { IconButton } from '../../shared';

const HIDDEN = '••••••';

const useMaskPreference = () => usePreference('hidesBalances', false);

export const useIsMasked = () => useMaskPreference()[0];

/** Gives a function that passes a figure through, or hides it while the user has hidden their balances. */
export function useMask() {
  const isMasked = useIsMasked();
  return figure => (isMasked ? HIDDEN : figure);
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
