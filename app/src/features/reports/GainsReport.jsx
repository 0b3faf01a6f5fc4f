import { formatDate } from '@brolga/core/calendar/dates';
import { formatAmount, formatDecimal, formatMoney, formatQty, formatSigned } from '@brolga/core/format';
import { tickerOf } from '@brolga/core/instruments/symbols';
import { dec } from '@brolga/core/money';
import { dollarsSchema } from '@brolga/core/reports/inputs';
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
  Row,
  Section,
  Stack,
  Stat,
  StatRow,
  Text,
} from '../../shared';
import { space } from '../../theme';
import { GainTotals } from './GainTotals';
import { can } from '../accounts';
import { NumberSheet } from './NumberSheet';
import { ParcelMethodRow } from './ParcelMethodRow';
import { SmallPrint, UnfinishedYear, Waiting } from './parts';
import { saveEarlierLosses, useReport } from './queries';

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
        {...(can(account, 'manage') && { chevron: true, onPress: () => setIsOpen(true) })}
      />
      {isOpen && (
        <NumberSheet
          title={t('title')}
          message={t('about', { year: formatYear(gains.year) })}
          label={t('label')}
          prefix="AUD"
          value={entered}
          schema={dollarsSchema}
          onSave={amount => saveEarlierLosses(account, { year: gains.year, amount: amount ?? '0' })}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

function IndexedParts({ disposal }) {
  const { t } = useTranslation('reports', { keyPrefix: 'gains' });
  return (
    <StatRow>
      {disposal.deferred_aud !== null && (
        <Stat
          variant="label"
          label={t('deferred', { value: formatAmount(disposal.reset_aud) })}
          value={formatSigned(disposal.deferred_aud)}
        />
      )}
      <Stat
        variant="label"
        label={t('later', { cost: formatAmount(disposal.indexed_cost_aud) })}
        value={formatSigned(disposal.later_aud)}
      />
    </StatRow>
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
          label={disposal.acquired_on ? t('bought', { date: formatDate(disposal.acquired_on) }) : t('undated')}
          value={disposal.cost_aud === null ? t('unknown') : formatAmount(disposal.cost_aud)}
        />
        <Stat
          variant="label"
          label={t(disposal.event === 'sale' ? 'sold' : disposal.event, { date: formatDate(disposal.disposed_on) })}
          value={formatAmount(disposal.proceeds_aud)}
        />
      </StatRow>
      {disposal.indexed_cost_aud !== null && <IndexedParts disposal={disposal} />}
      {Boolean(Number(disposal.cost_change_aud)) && (
        <Text variant="caption" tone="muted">
          {t('adjusted', { amount: formatSigned(disposal.cost_change_aud) })}
        </Text>
      )}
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
              <Waiting account={account} report={gains} />
              <GainTotals account={account} gains={gains} />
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
