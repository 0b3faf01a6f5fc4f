import { formatAmount, formatDecimal, formatPercent } from '@brolga/core/format';
import { useTranslation } from 'react-i18next';
import { useIsOffline } from '../../hooks';
import { openPath, pathTo } from '../../navigation';
import { Divider, Panel, Stat, StatRow, Switch, TextLink } from '../../shared';
import { space, useHasLargeText } from '../../theme';
import { can, useMask } from '../accounts';
import { useSwitchYield } from './queries';

export function YieldPanel({ account }) {
  const { t } = useTranslation('cash');
  const mask = useMask();
  const isOffline = useIsOffline();
  const inColumns = !useHasLargeText();
  const switching = useSwitchYield(account);
  return (
    <Panel>
      <Switch
        label={t('yield.switch')}
        hint={t('yield.hint')}
        value={switching.isPending ? switching.variables : account.yield_enabled}
        disabled={isOffline || !can(account, 'manage')}
        onChange={isOn => !switching.isPending && switching.mutate(isOn)}
      />
      <Divider />
      {account.cash.map(({ currency, yield_rate_pct: rate, accrued_yield: accrued, paid_yield: paid }) => (
        <StatRow key={currency}>
          <Stat
            grow={inColumns}
            label={t('yield.rate', { currency })}
            value={t('yield.perYear', { pct: formatPercent(rate) })}
          />
          <Stat grow={inColumns} label={t('yield.accrued', { currency })} value={mask(formatDecimal(accrued, 4))} />
          <Stat grow={inColumns} label={t('yield.paid', { currency })} value={mask(formatAmount(paid))} />
        </StatRow>
      ))}
      <TextLink
        title={t('yield.days')}
        icon="arrow-right"
        style={{ marginVertical: -space.sm }}
        onPress={() => openPath(pathTo.yield())}
      />
    </Panel>
  );
}
