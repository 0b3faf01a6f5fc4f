import { formatAmount, formatQty } from '@brolga/core/format';
import { useTranslation } from 'react-i18next';
import { momentColumn } from '../../kit';
import { filterBy, ListPage, useData, useOpen } from '../../parts';
import { inWords } from '../../parts/fields';

const FORMATS = { cash: formatAmount, units: formatQty };

const columns = of => [
  momentColumn('booked', 'at'),
  { key: 'description', flex: 4, strong: true },
  {
    key: 'contra',
    flex: 1.5,
    render: entry => inWords(entry.contra).replace(/^(Us|Asx|Fx) /, word => word.toUpperCase()),
  },
  { key: 'asset' },
  ...['amount', 'balance'].map(key => ({ key, flex: 1.5, align: 'right', render: entry => FORMATS[of](entry[key]) })),
];

export function LedgerPage({ params }) {
  const { t } = useTranslation('customers');
  const open = useOpen();
  const path = `/console/accounts/${params.id}/ledger`;
  return (
    <ListPage
      title={t('ledger.title')}
      subtitle={useData(path, { limit: 1 }, { refetchInterval: false }).data?.holder}
      onBack={() => open(`/customers/${params.id}`)}
      path={path}
      label={t('ledger.title')}
      filter={filterBy('of', t('ledger.title'), Object.keys(FORMATS), of => t(`ledger.${of}`))}
      columns={columns}
      empty={{ icon: 'history', title: t('ledger.empty') }}
      rowPath={entry => entry.order_id && `/orders/${entry.order_id}`}
    />
  );
}
