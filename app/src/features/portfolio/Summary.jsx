import { formatAmount, formatMoney } from '@brolga/core/format';
import { dec } from '@brolga/core/money';
import { useTranslation } from 'react-i18next';
import { Change, Panel, Row, Stack, Stat, StatRow, Text } from '../../shared';
import { space, useIsDesktop } from '../../theme';
import { AccountTotal, MaskButton, useMask, useValuation } from '../accounts';
import { shownCost } from '../instrument';
import { groupsOf } from './groups';

export function Summary({ account }) {
  const { t } = useTranslation('portfolio');
  const isDesktop = useIsDesktop();
  const mask = useMask();
  const valuation = useValuation(account);
  const Columns = isDesktop ? Row : Stack;
  return (
    <Columns gap={space.md} align="stretch">
      <Stack gap={0} grow={isDesktop}>
        <Row gap={0} style={{ marginVertical: -space.md }}>
          <Text tone="muted">{t('accounts:totalValue')}</Text>
          <MaskButton />
        </Row>
        <Row>
          <AccountTotal valuation={valuation} />
        </Row>
      </Stack>
      <Panel grow={isDesktop} style={{ justifyContent: 'center' }}>
        <StatRow>
          {valuation.cash.map(({ currency, available, held }) => (
            <Stat
              key={currency}
              label={t('cashIn', { currency })}
              value={mask(formatAmount(available))}
              hint={dec(held).gt(0) && t('held', { amount: mask(formatAmount(held)) })}
            />
          ))}
          <Stat
            label={t('unrealised')}
            value={mask(
              shownCost(valuation.unrealised_pl, gain => <Change amount={gain} variant="body" weight="semibold" />),
            )}
          />
        </StatRow>
      </Panel>
    </Columns>
  );
}

export function GroupValue({ account, group }) {
  const mask = useMask();
  const live = groupsOf(useValuation(account).positions).find(({ key }) => key === group.key) ?? group;
  return (
    <Text variant="label" tone="muted" numeric>
      {mask(formatMoney(live.value, 'AUD'))}
    </Text>
  );
}
