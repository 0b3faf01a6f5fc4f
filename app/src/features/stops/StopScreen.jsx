import { formatPrice, formatQty } from '@brolga/core/format';
import { STOP_DAYS } from '@brolga/core/stops/terms';
import { formatStopPrice } from '@brolga/core/stops/words';
import { useTranslation } from 'react-i18next';
import { useIsOffline } from '../../hooks';
import { openPath, pathTo, Slot, useFollowAccount, useFollowSymbol } from '../../navigation';
import {
  Button,
  formatExactMoment,
  formatFullMoment,
  Panel,
  QueryView,
  Row,
  Screen,
  Section,
  Stack,
  Stat,
  StatRow,
  Text,
  TextLink,
  Timeline,
  ValueRow,
} from '../../shared';
import { space } from '../../theme';
import { can, PaperBadge, useAccountOf, useMask, useMaskWithin } from '../accounts';
import { InstrumentRow, QuoteStat } from '../instrument';
import { renewStop } from './actions';
import { GapNotice, HoursRow, WhatItDoes } from './Outlook';
import { CancelStopButton, StopBadge, useLiveStop } from './parts';
import { useStop } from './queries';

const waiting = { icon: 'clock-outline', tone: 'gold' };
const warning = { icon: 'alert-outline', tone: 'gold' };
const over = { icon: 'close', tone: 'muted' };
const MARKS = {
  changed: { icon: 'pencil-outline' },
  split: { icon: 'call-split' },
  reduced: warning,
  restored: warning,
  ending: waiting,
  waiting,
  triggered: { icon: 'flash-outline' },
  resent: { icon: 'arrow-top-right' },
  sold: { icon: 'check-all' },
  failed: { icon: 'close', tone: 'danger' },
  cancelled: over,
  ended: over,
};

function StopTimeline({ events }) {
  const { t } = useTranslation('stops');
  const maskWithin = useMaskWithin();
  const steps = events.map(({ kind, message, at }) => ({
    ...MARKS[kind],
    title: t(`events.${kind}`),
    detail: maskWithin(message),
    time: formatExactMoment(at),
  }));
  return (
    <Section title={t('timeline')}>
      <Timeline label={t('timeline')} steps={steps} />
    </Section>
  );
}

function Standing({ stop }) {
  const { t } = useTranslation('stops');
  const maskWithin = useMaskWithin();
  const isArmed = stop.state === 'armed';
  return (
    <Panel gap={space.md}>
      <Stack role="status" aria-label={t('status')} gap={6} align="flex-start">
        <StopBadge stop={stop} />
        <Text>{maskWithin(stop.status_note)}</Text>
      </Stack>
      {isArmed && <WhatItDoes stop={stop} />}
      <StatRow>
        <Stat label={t('fields.stopPrice')} value={formatStopPrice(stop.stop_price, stop)} />
        {stop.high_price && <Stat label={t('fields.high')} value={formatStopPrice(stop.high_price, stop)} />}
        {isArmed && <QuoteStat symbol={stop.symbol} field="last" />}
      </StatRow>
      {stop.order_id && (
        <TextLink title={t('seeSale')} icon="arrow-right" onPress={() => openPath(pathTo.order(stop.order_id))} />
      )}
    </Panel>
  );
}

function Terms({ stop, mayTrade }) {
  const { t } = useTranslation('stops');
  const isOffline = useIsOffline();
  const isArmed = stop.state === 'armed';
  const price = value => `${stop.currency} ${formatPrice(value)}`;
  return (
    <Panel gap={6}>
      {stop.trail_pct && <ValueRow label={t('fields.trail')} value={`${stop.trail_pct}%`} />}
      <ValueRow label={t('fields.limit')} value={stop.limit_price ? price(stop.limit_price) : t('atMarket')} />
      {stop.target_price && <ValueRow label={t('fields.target')} value={price(stop.target_price)} />}
      {isArmed && <HoursRow market={stop.market} />}
      <ValueRow label={t(`fields.${stop.state}`)} value={formatFullMoment(stop.ended_at ?? stop.expires_at)} />
      {isArmed && mayTrade && (
        <TextLink title={t('renew', { days: STOP_DAYS })} disabled={isOffline} onPress={() => renewStop(stop)} />
      )}
    </Panel>
  );
}

function StopStatus({ stop: read, mayTrade }) {
  const { t } = useTranslation('stops');
  const mask = useMask();
  const stop = useLiveStop(read);
  return (
    <Stack>
      <InstrumentRow
        instrument={stop}
        title={
          <Text variant="title" style={{ flexShrink: 1 }}>
            {t('named', { qty: mask(formatQty(stop.qty)), symbol: stop.symbol })}
          </Text>
        }
        badge={stop.is_paper && <PaperBadge />}
        padded={false}
        chevron
      />
      <Standing stop={stop} />
      <Terms stop={stop} mayTrade={mayTrade} />
      {stop.state === 'armed' && <GapNotice limit={stop.limit_price} />}
      <Slot name="stop.sections" stop={stop} />
      <StopTimeline events={stop.events} />
    </Stack>
  );
}

function Actions({ stop }) {
  const { t } = useTranslation('stops');
  const isOffline = useIsOffline();
  return (
    <Row>
      <CancelStopButton stop={stop} size="large" grow />
      {stop.state === 'armed' && (
        <Button title={t('change')} disabled={isOffline} grow onPress={() => openPath(pathTo.changeStop(stop.id))} />
      )}
    </Row>
  );
}

export function StopScreen({ route }) {
  const { t } = useTranslation('stops');
  const query = useStop(route.params.id);
  const account = useAccountOf(query.data);
  const mayTrade = can(account, 'trade');
  useFollowAccount(query.data?.account_id);
  useFollowSymbol(query.data?.symbol);
  return (
    <Screen
      title={t('one')}
      subtitle={account.name}
      width="narrow"
      onRefresh={query.refetch}
      footer={mayTrade && query.data?.held_qty > 0 && <Actions stop={query.data} />}
    >
      <QueryView query={query}>{stop => <StopStatus stop={stop} mayTrade={mayTrade} />}</QueryView>
    </Screen>
  );
}
