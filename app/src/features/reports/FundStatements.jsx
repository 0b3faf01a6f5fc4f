import { tickerOf } from '@brolga/core/instruments/symbols';
import { formatYear } from '@brolga/core/tax/years';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, Bleed, ListRow, Section, Shortened, Text } from '../../shared';
import { can } from '../accounts';
import { FundStatementSheet } from './FundStatementSheet';
import { useFundYears } from './queries';

const LISTED_AT_FIRST = 6;

/** The annual statements of funds whose units were transferred in. */
export function FundStatements({ account }) {
  const { t } = useTranslation('reports', { keyPrefix: 'funds' });
  const [open, setOpen] = useState(null);
  const fundYears = useFundYears(account).data?.items ?? [];
  if (fundYears.length === 0) return null;

  const nameOf = ({ symbol, year }) => `${tickerOf(symbol)} ${formatYear(year)}`;
  const row = fundYear => (
    <ListRow
      key={nameOf(fundYear)}
      title={nameOf(fundYear)}
      status={fundYear.components ? <Badge title={t('entered')} tone="gain" /> : <Badge title={t('notEntered')} />}
      {...(can(account, 'manage') && { chevron: true, onPress: () => setOpen(fundYear) })}
    />
  );
  return (
    <Section title={t('title')}>
      <Text variant="small" tone="muted">
        {t('about')}
      </Text>
      <Shortened items={fundYears} first={LISTED_AT_FIRST}>
        {listed => <Bleed>{listed.map(row)}</Bleed>}
      </Shortened>
      {open && (
        <FundStatementSheet account={account} fundYear={open} title={nameOf(open)} onClose={() => setOpen(null)} />
      )}
    </Section>
  );
}
