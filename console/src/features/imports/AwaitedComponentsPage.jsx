import { formatDate } from '@brolga/core/calendar/dates';
import { formatQty } from '@brolga/core/format';
import { formatYear } from '@brolga/core/tax/years';
import { useTranslation } from 'react-i18next';
import { ListPage } from '../../parts';

export function AwaitedComponentsPage() {
  const { t } = useTranslation('imports');
  return (
    <ListPage
      path="/console/awaited-components"
      label={t('awaited.title')}
      subtitle={t('awaited.about')}
      keyOf={row => `${row.symbol} ${row.ex_date}`}
      columns={[
        { key: 'symbol', strong: true },
        { key: 'name', flex: 3 },
        { key: 'ex_date', render: row => formatDate(row.ex_date) },
        { key: 'year', render: row => formatYear(row.year) },
        { key: 'holders', render: row => formatQty(row.holders) },
      ]}
      empty={{ title: t('awaited.none') }}
    />
  );
}
