import { formatDate } from '@brolga/core/calendar/dates';
import { formatAveragePrice, formatDecimal } from '@brolga/core/format';
import { tickerOf } from '@brolga/core/instruments/symbols';
import { dec } from '@brolga/core/money';
import { useTranslation } from 'react-i18next';
import { Divider, ListSkeleton, Panel, QueryView, Shortened, Stat, StatRow, Text, ValueRow } from '../../shared';
import { space } from '../../theme';
import { usePaymentHistory } from './queries';

const LISTED_AT_FIRST = 4;

function Payment({ payment, currency, withSource }) {
  const { t } = useTranslation('income');
  const notes = [
    payment.is_special && t('special'),
    Number(payment.franked_pct) > 0 && t('history.franked', { percent: formatDecimal(payment.franked_pct, 0, 1) }),
    !dec(payment.amount).eq(payment.declared_amount) && t('history.adjusted'),
    withSource && payment.source,
  ];
  return (
    <ValueRow
      label={t('history.exDate', { date: formatDate(payment.ex_date) })}
      hint={payment.pay_date && t('history.payDate', { date: formatDate(payment.pay_date) })}
      value={`${currency} ${formatAveragePrice(payment.amount)}`}
      valueHint={notes.filter(Boolean).join(' · ')}
    />
  );
}

function History({ history: { items, currency, next_ex_date: next, trailing_amount: trailing } }) {
  const { t } = useTranslation('income', { keyPrefix: 'history' });
  const sources = [...new Set(items.map(payment => payment.source))];
  const sharedSource = sources.length === 1 && sources[0];
  const paidLately = dec(trailing).gt(0);
  return (
    <>
      <StatRow>
        <Stat label={t('next')} value={next ? formatDate(next) : t('notAnnounced')} tone={next ? 'text' : 'muted'} />
        <Stat
          label={t('trailing')}
          value={paidLately ? `${currency} ${formatAveragePrice(trailing)}` : t('noneLately')}
          tone={paidLately ? 'text' : 'muted'}
        />
      </StatRow>
      <Divider />
      <Shortened items={items} first={LISTED_AT_FIRST}>
        {listed =>
          listed.map((payment, index) => (
            <Payment key={index} payment={payment} currency={currency} withSource={!sharedSource} />
          ))
        }
      </Shortened>
      <Text variant="caption" tone="muted">
        {sharedSource && `${t('source', { source: sharedSource })} `}
        {t('noPromise')}
      </Text>
    </>
  );
}

export function PaymentHistory({ instrument }) {
  const { t } = useTranslation('income', { keyPrefix: 'history' });
  const title = t(instrument.class);
  const none = (
    <Text variant="label" tone="muted">
      {t('none', { ticker: tickerOf(instrument.symbol) })}
    </Text>
  );
  return (
    <Panel role="group" aria-label={title} title={title} gap={space.md}>
      <QueryView
        query={usePaymentHistory(instrument.symbol)}
        skeleton={<ListSkeleton rows={2} avatar={false} padded={false} />}
        empty={none}
        quiet
      >
        {history => <History history={history} />}
      </QueryView>
    </Panel>
  );
}
