import { ACCOUNT_TYPE_NAMES } from '@brolga/core/accounts';
import { useTranslation } from 'react-i18next';
import { Row } from '../../kit';
import { ActionButton, actionColumn, filterBy, ListPage, RowAction, runOperation } from '../../parts';
import { optionsOf } from '../../parts/fields';

const VENUES = ['us_broker', 'asx_broker', 'crypto_provider'];

const numberField = (t, value) => ({
  name: 'number',
  label: t('columns.number'),
  hint: t('accounts.numberHint'),
  autoCapitalize: 'none',
  value,
});

function Changes({ row }) {
  const { t } = useTranslation('links');
  const place = { link: row.venue, account_id: row.account_id };
  const facts = { ...row, type: ACCOUNT_TYPE_NAMES[row.type], venue: t(`names.${row.venue}`) };
  const set = {
    heading: t('accounts.setTitle'),
    confirmTitle: t('accounts.save'),
    message: t('accounts.setFor', facts),
    fields: [numberField(t, row.number)],
    run: ({ number }) => runOperation('set-venue-account', { ...place, number }),
  };
  const remove = {
    message: t('accounts.removeAbout', facts),
    destructive: true,
    run: () => runOperation('remove-venue-account', place),
  };
  return (
    <Row>
      <RowAction title={t(row.number ? 'accounts.change' : 'accounts.set')} {...set} />
      {row.number && <RowAction title={t('accounts.remove')} {...remove} />}
    </Row>
  );
}

export function VenueAccountsPage() {
  const { t } = useTranslation('links');
  const add = {
    confirmTitle: t('accounts.save'),
    fields: [
      { name: 'link', label: t('columns.venue'), type: 'radio', options: optionsOf(VENUES, id => t(`names.${id}`)) },
      { name: 'account_id', label: t('columns.account_id') },
      numberField(t),
    ],
    run: values => runOperation('set-venue-account', values),
  };
  const columns = state => [
    { key: 'holder', flex: 2, strong: true },
    { key: 'type', width: 90, render: row => ACCOUNT_TYPE_NAMES[row.type] },
    { key: 'account_id', width: 300 },
    { key: 'venue', width: 120, render: row => t(`names.${row.venue}`) },
    ...(state === 'stored' ? [{ key: 'number', flex: 2, strong: true }] : []),
    actionColumn('changes', 170, row => <Changes row={row} />),
  ];
  return (
    <ListPage
      path="/console/venue-accounts"
      label={t('tabs.accounts')}
      subtitle={t('accounts.about')}
      actions={<ActionButton title={t('accounts.setTitle')} {...add} />}
      filter={filterBy('state', t('accounts.show'), ['missing', 'stored'], state => t(`accounts.${state}.label`))}
      search={t('accounts.search')}
      columns={columns}
      keyOf={row => `${row.account_id} ${row.venue}`}
      rowPath={row => `/customers/${row.account_id}`}
      empty={state => ({
        icon: 'bank-outline',
        title: t(`accounts.${state}.empty`),
        message: t('accounts.whenNeeded'),
      })}
    />
  );
}
