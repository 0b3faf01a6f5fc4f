import { formatDate, formatSydneyTime } from '@brolga/core/calendar/dates';
import { formatDecimal, formatMoney, formatSigned } from '@brolga/core/format';
import { sumOf } from '@brolga/core/money';
import { BANK_PARTS } from '@brolga/core/reconciling/checks';
import { useTranslation } from 'react-i18next';
import { useSearchParams } from 'wouter';
import {
  Badge,
  Banner,
  Bleed,
  Columns,
  Divider,
  Panel,
  QueryView,
  Section,
  space,
  Stack,
  Table,
  Text,
  ValueRow,
} from '../../kit';
import { Facts, Page, titled, useData, useOpen } from '../../parts';
import { nameOfReconciliation } from '../../parts/ReconcileButton';

const MOST_SHOWN = 200;
// A venue may count in finer units than Brolga does, and a difference must never round away.
const formatUnits = qty => formatDecimal(qty, 0, 18);
const differs = line => line.difference !== '0';

function Holdings({ lines }) {
  const { t } = useTranslation('reconcile');
  const verdict = line =>
    differs(line) ? (
      <Badge title={formatSigned(line.difference, formatUnits)} tone="loss" />
    ) : (
      <Badge title={t('agrees')} tone="gain" />
    );
  const columns = [
    { key: 'symbol', flex: 2, strong: true },
    ...['provider_qty', 'customer_qty', 'house_qty'].map(key => ({
      key,
      flex: 2,
      align: 'right',
      render: line => formatUnits(line[key]),
    })),
    { key: 'difference', flex: 2, align: 'right', render: verdict },
  ];
  const rows = [...lines.filter(differs), ...lines.filter(line => !differs(line))].slice(0, MOST_SHOWN);
  return (
    <Section title={t('holdings')}>
      <Bleed>
        <Table label={t('holdings')} columns={titled(t, columns)} rows={rows} keyOf={line => line.symbol} />
      </Bleed>
    </Section>
  );
}

function Explanation({ bank, currency }) {
  const { t } = useTranslation('reconcile');
  return (
    <Panel title={t('explanation')} gap={space.md}>
      <ValueRow strong label={t('customerCash')} value={formatMoney(bank.customer_cash, currency)} />
      {Object.entries(BANK_PARTS).map(([name, title]) => {
        const parts = bank.parts.filter(({ part }) => part === name);
        const tone = name === 'unexplained' && parts.length > 0 ? 'loss' : undefined;
        return (
          <Stack key={name} gap={space.sm}>
            <Divider />
            <ValueRow strong label={title} value={formatSigned(sumOf(parts, 'amount'))} tone={tone} />
            {parts.map(({ label, amount }) => (
              <ValueRow key={label} label={label} value={formatSigned(amount)} tone="muted" />
            ))}
          </Stack>
        );
      })}
      <Divider />
      <ValueRow strong label={t('balance')} value={formatMoney(bank.balance, currency)} />
    </Panel>
  );
}

function Verdict({ kind, difference_count: count, differences }) {
  const { t } = useTranslation('reconcile');
  const open = useOpen();
  if (count === 0) return <Banner tone="success" title={t(`allAgree.${kind}`)} />;
  return (
    <>
      <Banner
        tone="error"
        title={t('differs', { count })}
        message={t('raised')}
        action={{ title: t('seeExceptions'), onPress: () => open('/exceptions') }}
      />
      <Stack gap={space.md} role="list" aria-label={t('differences')}>
        {differences.slice(0, MOST_SHOWN).map(message => (
          <Text key={message} role="listitem" variant="label" selectable>
            {message}
          </Text>
        ))}
      </Stack>
      {count > MOST_SHOWN && <Text tone="muted">{t('more', { count: count - MOST_SHOWN })}</Text>}
    </>
  );
}

function Source({ result }) {
  const { t } = useTranslation('reconcile');
  const facts = {
    filename: result.filename,
    basis: result.basis && t(`bases.${result.basis}`),
    as_at: formatSydneyTime(result.as_at),
    compared: formatUnits(result.compared),
    actor: result.actor,
    created_at: formatSydneyTime(result.created_at),
  };
  return (
    <Panel title={t('statement')}>
      <Facts facts={facts} labelOf={key => t(`columns.${key}`)} />
    </Panel>
  );
}

export function ReconciliationPage({ params }) {
  const { t } = useTranslation('reconcile');
  const open = useOpen();
  const query = useData(`/console/reconciliations/${params.id}`, undefined, { refetchInterval: false });
  const shown = query.data;
  const [inUrl] = useSearchParams();
  return (
    <Page
      title={shown && nameOfReconciliation(t, shown)}
      subtitle={shown && formatDate(shown.date)}
      onBack={() => open(inUrl.get('from') === 'today' ? `/today?date=${shown?.date ?? ''}` : '/reconciliations')}
    >
      <QueryView query={query}>
        {result => (
          <Columns aside>
            <>
              <Verdict {...result} />
              {result.notes.length > 0 && <Banner tone="gold" message={result.notes.join(' ')} />}
              {result.bank && <Explanation bank={result.bank} currency={result.subject} />}
              {result.lines.length > 0 && <Holdings lines={result.lines} />}
            </>
            <Source result={result} />
          </Columns>
        )}
      </QueryView>
    </Page>
  );
}
