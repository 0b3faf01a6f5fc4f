import { useTranslation } from 'react-i18next';
import { momentColumn } from '../../kit';
import { ListPage } from '../../parts';

function inWords(value) {
  if (Array.isArray(value)) return value.map(inWords).join(', ');
  return typeof value === 'object' ? JSON.stringify(value) : value;
}

const describe = detail =>
  Object.entries(detail)
    .map(([name, value]) => `${name}: ${inWords(value)}`)
    .join(' · ');

export function LogPage() {
  const { t } = useTranslation('log');
  const columns = [
    momentColumn('at'),
    { key: 'actor', flex: 2 },
    { key: 'action', flex: 2, strong: true },
    { key: 'subject', flex: 3.4 },
    { key: 'detail', flex: 5, lines: 8, render: entry => describe(entry.detail) },
  ];
  return (
    <ListPage
      subtitle={t('about')}
      path="/console/log"
      search={t('search')}
      columns={columns}
      empty={{ icon: 'history', title: t('empty') }}
    />
  );
}
