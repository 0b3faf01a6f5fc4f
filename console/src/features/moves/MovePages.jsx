import { formatMoney, formatQty } from '@brolga/core/format';
import { describeHoldings, formFileName, isOfCoins, unitsOf } from '@brolga/core/moves/requests';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import {
  Badge,
  Banner,
  Bleed,
  Button,
  contentWidths,
  formatFullMoment,
  momentColumn,
  Panel,
  QueryView,
  Row,
  showFailure,
  Table,
  ValueRow,
} from '../../kit';
import {
  ActionButton,
  actionColumn,
  download,
  filterBy,
  ListPage,
  OpenButton,
  Page,
  RowAction,
  runOperation,
  titled,
  useData,
  useOpen,
} from '../../parts';
import { coinFacts, completingCoins, lodgingCoins } from './coins';

const TONES = { done: 'gain', failed: 'neutral' };

function Stage({ stage }) {
  const { t } = useTranslation('moves');
  return <Badge title={t(`stages.${stage}`)} tone={TONES[stage] ?? 'gold'} />;
}

const titleOf = (t, move) => t(move.direction, { name: move.counterparty?.name ?? '…' });

export function MovesPage() {
  const { t } = useTranslation('moves');
  const columns = [
    momentColumn('created_at'),
    { key: 'holder', flex: 3, strong: true, render: move => move.holder.name },
    { key: 'firm', flex: 3, render: move => titleOf(t, move) },
    { key: 'holdings', flex: 2, render: move => describeHoldings(move.holdings) },
    { key: 'stage', width: 130, render: move => <Stage stage={move.stage} /> },
  ];
  return (
    <ListPage
      path="/console/moves"
      subtitle={t('about')}
      filter={filterBy('state', t('state.label'), ['open', 'ended'], state => t(`state.${state}`))}
      columns={columns}
      rowPath={move => `/moves/${move.id}`}
      empty={state => ({ icon: 'swap-horizontal', title: t(`empty.${state}`) })}
    />
  );
}

function Decision({ transfer, isLodged }) {
  const { t } = useTranslation('moves');
  const units = unitsOf(transfer);
  const price = { name: 'price', label: t('complete.price'), type: 'number', optional: true };
  const running = name => values => runOperation(name, { ...values, id: transfer.id });
  const reason = { name: 'reason', label: t('refuse.reason') };
  if (transfer.status === 'done')
    return (
      <RowAction
        title={t('reopen.title')}
        destructive
        message={t('reopen.message', { units })}
        fields={[reason]}
        run={running('reopen-holding-transfer')}
      />
    );
  return (
    <Row>
      {isLodged && (
        <ActionButton
          title={t('complete.title')}
          size="small"
          message={t(`complete.${transfer.direction}`, { units })}
          fields={[price]}
          {...(isOfCoins(transfer) && completingCoins(t, transfer, price))}
          run={running('complete-holding-transfer')}
        />
      )}
      <RowAction
        title={t('refuse.title')}
        variant="danger"
        destructive
        message={t('refuse.message', { units })}
        fields={[reason]}
        run={running('reject-holding-transfer')}
      />
    </Row>
  );
}

function Actions({ move }) {
  const { t } = useTranslation('moves');
  const { id, stage, counterparty: other, holder } = move;
  const saving = useMutation({
    mutationFn: () => download(`/console/moves/${id}/form`, formFileName(move)),
    onError: showFailure,
  });
  return (
    <>
      <OpenButton title={t('customer')} size="medium" path={`/customers/${move.account_id}`} />
      {stage === 'checking' && (
        <ActionButton
          title={t('lodge.title')}
          message={t('lodge.message', { firm: other.name, number: other.reference, holder: holder.name })}
          {...(other.wallet && lodgingCoins(t, move))}
          run={values => runOperation('lodge-move', { ...values, id })}
        />
      )}
      {stage === 'lodged' && (
        <Button
          title={t('form')}
          icon="tray-arrow-down"
          size="medium"
          loading={saving.isPending}
          onPress={() => saving.mutate()}
        />
      )}
    </>
  );
}

function Details({ move }) {
  const { t } = useTranslation('moves');
  const { name, registration, address, account_state: state } = move.holder;
  const facts = {
    name,
    registration,
    address,
    ...(move.counterparty?.wallet ? coinFacts(t, move) : { number: move.counterparty?.reference }),
    requested: formatFullMoment(move.created_at),
    lodged: move.lodged_at && formatFullMoment(move.lodged_at),
  };
  const decide = row => row.status !== 'failed' && <Decision transfer={row} isLodged={move.stage === 'lodged'} />;
  const columns = [
    { key: 'symbol', flex: 3, strong: true, render: row => `${row.symbol} · ${row.name}` },
    { key: 'qty', align: 'right', render: row => formatQty(row.qty) },
    { key: 'status', width: 100, render: row => <Stage stage={row.status} /> },
    {
      key: 'outcome',
      flex: 3,
      render: row => (row.value_aud ? formatMoney(row.value_aud, 'AUD') : row.failure_reason),
    },
    actionColumn('decide', 180, decide),
  ];
  return (
    <>
      {move.direction === 'out' && !move.ended_at && state !== 'active' && (
        <Banner tone="warning" message={t('restricted')} />
      )}
      <Panel style={{ maxWidth: contentWidths.regular }}>
        {Object.entries(facts).map(
          ([key, value]) => value && <ValueRow key={key} label={t(`facts.${key}`)} value={value} />,
        )}
      </Panel>
      <Bleed>
        <Table label={t('holdings')} columns={titled(t, columns)} rows={move.holdings} />
      </Bleed>
    </>
  );
}

export function MovePage({ params: { id } }) {
  const { t } = useTranslation('moves');
  const open = useOpen();
  const query = useData(`/console/moves/${id}`);
  const move = query.data;
  return (
    <Page
      title={move ? titleOf(t, move) : t('title')}
      subtitle={move?.reference}
      onBack={() => open('/moves')}
      actions={move && <Actions move={move} />}
    >
      <QueryView query={query}>{() => <Details move={move} />}</QueryView>
    </Page>
  );
}
