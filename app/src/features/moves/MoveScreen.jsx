import { useTranslation } from 'react-i18next';
import { useIsOffline } from '../../hooks';
import { openPath, pathTo, Slot, useFollowAccount } from '../../navigation';
import {
  Button,
  formatDay,
  Panel,
  Screen,
  Section,
  Stack,
  Text,
  TextLink,
  Timeline,
  useConfirmDestructive,
  ValueRow,
} from '../../shared';
import { space } from '../../theme';
import { can, useAccountOf, useMoney } from '../accounts';
import { WhenLoaded } from '../cash';
import { DownloadButton } from '../reports';
import { CoinFacts, DepositAddress } from './coins/CoinDetails';
import { HoldingRow, moveTitle, StageBadge, stageShown } from './labels';
import { parcelFile, useCancelMove, useMove } from './queries';

const AHEAD = { isAhead: true, icon: 'clock-outline' };
const UNDER_ROW = { marginLeft: 46, marginTop: -space.sm, alignItems: 'flex-start' };
// The link keeps its full target without spacing the list out.
const LINK = { marginVertical: -space.sm };

const wordsFor = counterparty => (counterparty.wallet ? 'coins.move' : 'move');

function stepsOf(t, { stage, direction, counterparty, created_at: createdAt, lodged_at: lodgedAt, ended_at: endedAt }) {
  const words = wordsFor(counterparty);
  const checked = t(counterparty.wallet ? `coins.move.checked.${direction}` : 'move.checked', {
    firm: counterparty.name,
  });
  const outcome = { title: t(`stages.${stage}`), ...(stage === 'failed' && { icon: 'close', tone: 'muted' }) };
  return [
    { title: t('move.requested'), time: formatDay(createdAt) },
    stage === 'awaiting_approval' && { ...AHEAD, title: t('move.approval') },
    lodgedAt && { title: checked, time: formatDay(lodgedAt) },
    !lodgedAt && !endedAt && { ...AHEAD, title: checked, detail: t(`${words}.checking`) },
    endedAt
      ? { ...outcome, time: formatDay(endedAt) }
      : { ...AHEAD, title: t(`${words}.moving`), detail: t(`${words}.waiting`) },
  ].filter(Boolean);
}

function Holding({ transfer, canChange }) {
  const { t } = useTranslation('moves');
  const money = useMoney();
  const { id, status, direction, value_aud: value, ended_at: endedAt } = transfer;
  const note = value
    ? t('move.worth', { value: money(value, 'AUD'), date: formatDay(endedAt) })
    : transfer.failure_reason;
  return (
    <Stack gap={0} role="group" aria-label={transfer.symbol}>
      <HoldingRow holding={transfer} status={<StageBadge stage={status} />} />
      <Stack gap={0} style={UNDER_ROW}>
        {Boolean(note) && (
          <Text variant="small" tone="muted">
            {note}
          </Text>
        )}
        {canChange && direction === 'in' && status !== 'failed' && (
          <TextLink
            title={t(transfer.lacks_costs ? 'costs.add' : 'costs.edit')}
            icon="arrow-right"
            style={LINK}
            onPress={() => openPath(pathTo.holdingCosts(id))}
          />
        )}
      </Stack>
    </Stack>
  );
}

function CancelButton({ move }) {
  const { t } = useTranslation('moves', { keyPrefix: 'move' });
  const confirm = useConfirmDestructive();
  const cancelling = useCancelMove(move);
  const cancel = async () => (await confirm(t('askCancel'), null, t('cancel'), t('keep'))) && cancelling.mutate();
  return (
    <Button
      title={t('cancel')}
      variant="secondary"
      disabled={useIsOffline()}
      loading={cancelling.isPending}
      onPress={cancel}
    />
  );
}

function Move({ move, onRefresh }) {
  const { t } = useTranslation('moves');
  const account = useAccountOf(move);
  const canChange = can(account, 'move');
  const { wallet, reference } = move.counterparty;
  const footer = move.holdings.some(({ status }) => status === 'done') ? (
    <DownloadButton title={t('move.download')} variant="secondary" {...parcelFile(move)} />
  ) : (
    canChange && !move.lodged_at && !move.ended_at && <CancelButton move={move} />
  );
  return (
    <Screen
      title={t(`${wordsFor(move.counterparty)}.title`)}
      subtitle={account.name}
      width="narrow"
      onRefresh={onRefresh}
      footer={footer}
    >
      {wallet && <DepositAddress move={move} />}
      <Panel title={moveTitle(t, move)} trailing={<StageBadge stage={stageShown(move)} />} gap={space.md}>
        {wallet ? <CoinFacts move={move} /> : <ValueRow label={t('firm.reference')} value={reference} />}
      </Panel>
      <Slot name="move.sections" move={move} />
      <Timeline label={t('move.progress')} steps={stepsOf(t, move)} />
      <Section title={t('move.holdings')} gap={space.sm}>
        {move.holdings.map(transfer => (
          <Holding key={transfer.id} transfer={transfer} canChange={canChange} />
        ))}
      </Section>
      <Text variant="caption" tone="muted" align="center" selectable>
        {move.reference}
      </Text>
    </Screen>
  );
}

export function MoveScreen({ route }) {
  const { t } = useTranslation('moves');
  const query = useMove(route.params.id);
  useFollowAccount(query.data?.account_id);
  return (
    <WhenLoaded title={t('move.title')} query={query}>
      {move => <Move move={move} onRefresh={query.refetch} />}
    </WhenLoaded>
  );
}
