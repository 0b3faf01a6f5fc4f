import { formatDate } from '@brolga/core/calendar/dates';
import { tickerOf } from '@brolga/core/instruments/symbols';
import { useTranslation } from 'react-i18next';
import { Bleed, Button, Divider, ListRow, Sheet, Shortened, Text } from '../../shared';
import { GainTotals } from './GainTotals';
import { AudRow, useAud } from './parts';

const LISTED_AT_FIRST = 20;

function Payments({ line }) {
  const { t } = useTranslation('reports', { keyPrefix: 'statement' });
  const aud = useAud();
  if (line.payments.length === 0) return <Text tone="muted">{t('noPayments')}</Text>;
  const row = ({ symbol, type, date, amount }, index) => (
    <ListRow
      key={index}
      title={symbol ? tickerOf(symbol) : type}
      subtitle={[symbol && type, formatDate(date)].filter(Boolean).join(' · ')}
      value={aud(amount)}
    />
  );
  return (
    <>
      <Shortened items={line.payments} first={LISTED_AT_FIRST}>
        {payments => <Bleed>{payments.map(row)}</Bleed>}
      </Shortened>
      <Divider />
      <AudRow strong label={t('total')} amount={line.amount} />
    </>
  );
}

/** What is behind one line of a tax statement. */
export function LineSheet({ line, statement: { gains }, account, onSeeSales, onClose }) {
  const { t } = useTranslation('reports', { keyPrefix: 'statement' });
  const isOfGains = line.source === 'gains';
  const hasSales = isOfGains && gains.disposal_count > 0;
  return (
    <Sheet
      title={[line.label, line.name].filter(Boolean).join(' · ')}
      onClose={onClose}
      footer={hasSales && <Button title={t('seeSales', { count: gains.disposal_count })} onPress={onSeeSales} />}
    >
      {isOfGains && <GainTotals account={account} gains={gains} />}
      {isOfGains && line.payments.length > 0 && <Text weight="semibold">{t('fundGains')}</Text>}
      {(!isOfGains || line.payments.length > 0) && (
        <Payments line={isOfGains ? { ...line, amount: gains.fund_gains } : line} />
      )}
    </Sheet>
  );
}
