import { tickerOf } from '@brolga/core/instruments/symbols';
import { sumOf } from '@brolga/core/money';
import { useTranslation } from 'react-i18next';
import { EmptyState, ListSkeleton, QueryView, Stack } from '../../shared';
import { space } from '../../theme';
import { HoldingChoice } from './Choices';
import { PaymentList } from './PaymentList';
import { usePayments } from './queries';
import { Totals } from './Totals';

function Payments({ payments }) {
  const paid = payments.filter(({ state }) => state === 'paid');
  return (
    <Stack gap={space.sm}>
      <Totals
        gross={sumOf(paid, 'gross_aud')}
        withheld={sumOf(paid, 'tax_withheld_aud')}
        franking={sumOf(paid, 'franking_credit')}
      />
      <PaymentList payments={payments} />
    </Stack>
  );
}

export function HoldingIncome({ account, instrument: { symbol, state } }) {
  const { t } = useTranslation('income', { keyPrefix: 'empty' });
  return (
    <Stack gap={space.sm}>
      {state !== 'delisted' && <HoldingChoice account={account} symbol={symbol} />}
      <QueryView
        query={usePayments(account, { symbol })}
        skeleton={<ListSkeleton rows={3} avatar={false} padded={false} />}
        empty={
          <EmptyState icon="cash-multiple" title={t('holding', { ticker: tickerOf(symbol) })} message={t('hint')} />
        }
      >
        {({ items }) => <Payments payments={items} />}
      </QueryView>
    </Stack>
  );
}
