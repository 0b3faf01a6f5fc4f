import { formatDate } from '@brolga/core/calendar/dates';
import { formatAmount, formatDecimal, formatMoney, formatQty } from '@brolga/core/format';
import { tickerOf } from '@brolga/core/instruments/symbols';
import { dec } from '@brolga/core/money';
import { earlierLossSchema } from '@brolga/core/reports/inputs';
import { formatYear } from '@brolga/core/tax/years';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Badge,
  Banner,
  Bleed,
  Change,
  Divider,
  EmptyState,
  EndlessList,
  ListRow,
  PageSkeleton,
  Panel,
  Row,
  Section,
  Stack,
  Stat,
  StatRow,
  Text,
} from '../../shared';
import { space } from '../../theme';
import { NumberSheet } from './NumberSheet';
import { ParcelMethodRow } from './ParcelMethodRow';
import { AudRow, SmallPrint, UnfinishedYear } from './parts';
import { saveEarlierLosses, useReport } from './queries';

export function GainTotals({ gains, title }) {
  const { t } = useTranslation('reports', { keyPrefix: 'gains' });
  const row = (field, more) => <AudRow label={t(field)} amount={gains[field]} {...more} />;
  const discountable = !gains.indexation_notice && dec(gains.discountable_gains).gt(0);
  return (
    <>
      {Boolean(gains.indexation_notice) && <Banner message={gains.indexation_notice} />}
      <Panel title={title}>
        {row('gains', {
          hint: discountable && t('discountable', { amount: formatMoney(gains.discountable_gains, 'AUD') }),
        })}
        {row('losses')}
        {gains.loss_brought_forward !== null && row('loss_brought_forward')}
        {!gains.indexation_notice && (
          <>
            {row('discount', { label: t('discount', { name: gains.discount_name }) })}
            <Divider />
            {row('net_gain', { strong: true })}
            {row('loss_carried_forward')}
          </>
        )}
      </Panel>
    </>
  );
}

function EarlierLossesRow({ account, gains }) {
  const { t } = useTranslation('reports', { keyPrefix: 'earlier' });
  const [isOpen, setIsOpen] = useState(false);
  const entered = dec(gains.entered_losses).gt(0) ? gains.entered_losses : null;
  return (
    <>
      <ListRow
        icon="history"
        title={t('title')}
        subtitle={entered ? formatMoney(entered, 'AUD') : t('none')}
        chevron
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <NumberSheet
          title={t('title')}
          message={t('about', { year: formatYear(gains.year) })}
          label={t('label')}
          prefix="AUD"
          value={entered}
          schema={earlierLossSchema}
          onSave={amount => saveEarlierLosses(account, { year: gains.year, amount: amount ?? '0' })}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

function DisposalRow({ disposal }) {
  const { t } = useTranslation('reports', { keyPrefix: 'gains' });
  return (
    <Stack gap={space.sm} padded style={{ paddingTop: space.md }}>
      <Row>
        <Text weight="semibold" grow>{`${formatQty(disposal.qty)} ${tickerOf(disposal.symbol)}`}</Text>
        {disposal.discountable && <Badge title={t('discountBadge')} tone="gain" />}
        <Change amount={disposal.gain_aud} variant="body" weight="semibold" />
      </Row>
      <StatRow>
        <Stat
          variant="label"
          label={t('bought', { date: formatDate(disposal.acquired_on) })}
          value={formatAmount(disposal.cost_aud)}
        />
        <Stat
          variant="label"
          label={t('sold', { date: formatDate(disposal.disposed_on) })}
          value={formatAmount(disposal.proceeds_aud)}
        />
      </StatRow>
      <Divider />
    </Stack>
  );
}

export function GainsReport({ account, params, controls }) {
  const { t } = useTranslation('reports', { keyPrefix: 'gains' });
  const query = useReport(account, 'capital-gains', params);
  const gains = query.data;
  const isCut = gains && gains.disposal_count > gains.disposals.length;
  return (
    <EndlessList
      query={query}
      items={gains?.disposals ?? []}
      keyOf={(disposal, index) => String(index)}
      renderItem={disposal => <DisposalRow disposal={disposal} />}
      skeleton={<PageSkeleton padded />}
      header={
        <Stack gap={space.lg} padded style={{ paddingTop: space.sm }}>
          {controls}
          {gains && (
            <>
              <UnfinishedYear report={gains} />
              <GainTotals gains={gains} />
              <Bleed>
                <EarlierLossesRow account={account} gains={gains} />
                <ParcelMethodRow account={account} />
              </Bleed>
              {gains.disposal_count > 0 && <Section title={t('disposals')} trailing={t('inAud')} />}
              {isCut && (
                <Banner
                  tone="neutral"
                  message={t('cut', {
                    shown: formatDecimal(gains.disposals.length, 0),
                    all: formatDecimal(gains.disposal_count, 0),
                  })}
                />
              )}
            </>
          )}
        </Stack>
      }
      empty={<EmptyState icon="swap-vertical" title={t('empty')} message={t('emptyHint')} />}
      footer={gains && <SmallPrint notes={gains.notes} padded />}
    />
  );
}
