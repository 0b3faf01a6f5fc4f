import { formatMoney } from '@brolga/core/format';
import { useTranslation } from 'react-i18next';
import { Bone, Row, Skeleton, Stack, Text } from '../../shared';
import { space, useHasLargeText } from '../../theme';
import { AccountBadge, AccountSwitcher, AccountTotal, MaskButton, useMask, useValuation } from '../accounts';
import { DepositButton } from './buttons';

export const balanceSkeleton = (
  <Skeleton>
    <Bone width="35%" />
    <Bone width="55%" height={32} />
    <Bone width="40%" />
    <Bone width="70%" />
  </Skeleton>
);

function Sum({ label, amount }) {
  const mask = useMask();
  return (
    <Text variant="small" tone="muted">
      {label}{' '}
      <Text weight="semibold" tone="text" numeric>
        {mask(formatMoney(amount, 'AUD'))}
      </Text>
    </Text>
  );
}

function Figures({ account, children }) {
  const { t } = useTranslation('home');
  const valuation = useValuation(account);
  const isStacked = useHasLargeText();
  return (
    <Stack gap={space.sm}>
      <Row>
        <AccountTotal valuation={valuation} />
        {!isStacked && children}
      </Row>
      <Row gap={0} wrap style={{ columnGap: space.lg }}>
        <Sum label={t('cash')} amount={valuation.cash_value} />
        <Sum label={t('yield')} amount={valuation.yield_earned} />
      </Row>
      {isStacked && children}
    </Stack>
  );
}

export function Balance({ account }) {
  return (
    <Stack gap={0}>
      <Row gap={0} style={{ marginVertical: -space.sm }}>
        <AccountSwitcher variant="caption" realOnly />
        {account.state !== 'active' && <AccountBadge account={account} />}
        <MaskButton />
      </Row>
      <Figures account={account}>
        <DepositButton account={account} />
      </Figures>
    </Stack>
  );
}
