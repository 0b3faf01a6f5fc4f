import { formatDate } from '@brolga/core/calendar/dates';
import { useTranslation } from 'react-i18next';
import { EmptyState, QueryView, Table } from '../../kit';
import { ActionButton, actionColumn, Page, RowAction, runOperation, titled, useData } from '../../parts';
import { inWords, labelled, optionsIn, optionsOf } from '../../parts/fields';

const LIFTABLE_SOURCES = ['operations', 'feed'];

/** A page for one of the lists in the trading rules, with the action that adds to it. */
function RulesPage({ list, columns, keyOf, fields, ...adding }) {
  const { t } = useTranslation('trading');
  const query = useData('/trading-rules', undefined, { select: rules => rules[list] });
  const about = t(`${list}.about`);
  const reason = { name: 'reason', hint: t('hints.reason') };
  return (
    <Page
      padded={false}
      actions={
        <ActionButton title={t(`${list}.add`)} message={about} fields={labelled(t, [...fields, reason])} {...adding} />
      }
    >
      <QueryView query={query} empty={<EmptyState icon="check-all" title={t(`${list}.none`)} message={about} />}>
        {rows => <Table label={t(`${list}.title`)} columns={titled(t, columns)} rows={rows} keyOf={keyOf} />}
      </QueryView>
    </Page>
  );
}

function targetOf(scope) {
  if (scope === 'everything') return { everything: true };
  return scope.startsWith('market:') ? { market: scope.slice('market:'.length) } : { symbol: scope };
}

export function HaltsPage() {
  const { t } = useTranslation('trading');
  function nameOf({ scope }) {
    const { symbol, market } = targetOf(scope);
    return symbol ?? (market ? t('halts.wholeMarket', { market }) : t('halts.scopes.everything'));
  }
  const resumeButton = halt =>
    LIFTABLE_SOURCES.includes(halt.source) && (
      <RowAction
        title={t('halts.resume')}
        message={t('halts.resuming', { scope: nameOf(halt) })}
        run={() => runOperation('resume', targetOf(halt.scope))}
      />
    );
  return (
    <RulesPage
      list="halts"
      keyOf={halt => `${halt.scope} ${halt.source}`}
      columns={[
        { key: 'scope', strong: true, render: nameOf },
        { key: 'reason', flex: 3 },
        { key: 'source', render: halt => inWords(halt.source) },
        actionColumn('resume', 80, resumeButton),
      ]}
      fields={[
        { name: 'scope', type: 'radio', value: 'symbol', options: optionsIn(t, 'halts.scopes') },
        { name: 'symbol', hint: t('hints.symbol'), when: ({ scope }) => scope === 'symbol' },
        {
          name: 'market',
          type: 'select',
          options: optionsOf(['ASX', 'US', 'CRYPTO']),
          when: ({ scope }) => scope === 'market',
        },
      ]}
      destructive
      run={({ scope, ...halt }) => runOperation('halt', { ...halt, ...(scope === 'everything' && targetOf(scope)) })}
    />
  );
}

export function ClosuresPage() {
  const { t } = useTranslation('trading');
  const removeButton = ({ market, date }) => (
    <RowAction
      title={t('closures.remove')}
      message={t('closures.removing', { market, date: formatDate(date) })}
      run={() => runOperation('remove-closure', { market, date })}
    />
  );
  return (
    <RulesPage
      list="closures"
      keyOf={closure => `${closure.market} ${closure.date}`}
      columns={[
        { key: 'market', strong: true },
        { key: 'date', render: closure => formatDate(closure.date) },
        { key: 'reason', flex: 3 },
        actionColumn('remove', 80, removeButton),
      ]}
      fields={[
        { name: 'market', type: 'radio', options: optionsOf(['ASX', 'US']) },
        { name: 'date', type: 'date' },
      ]}
      run={closure => runOperation('add-closure', closure)}
    />
  );
}
