import { dateIn, DAY_MS, formatDate, NEW_YORK } from '@brolga/core/calendar/dates';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AdviceNotice,
  Chips,
  PageSkeleton,
  QueryView,
  Row,
  Screen,
  Segmented,
  Stack,
  Text,
  Toolbar,
} from '../../shared';
import { space, useIsDesktop } from '../../theme';
import { AccountSwitcher, isPaper, PaperBanner, useCurrentAccount } from '../accounts';
import { DisclosureGate } from '../disclosures';
import { LastPrice, StatusBadges, SymbolButton, useInstrument, useTradingRules } from '../instrument';
import { ChainHeadings } from './ChainRow';
import { useChain } from './queries';
import { StrikeList } from './StrikeList';

const RIGHTS = ['call', 'put'];

function Countdown({ expiry, now }) {
  const { t } = useTranslation('options');
  const count = (Date.parse(expiry) - Date.parse(dateIn(now, NEW_YORK))) / DAY_MS;
  return (
    <Text variant="caption" tone="muted" align="right">
      {count > 0 ? t('expiresIn', { count }) : t('expiresToday')}
      {`\n${t('shaded')}`}
    </Text>
  );
}

function Chain({ instrument, askedExpiry, onExpiry }) {
  const { t } = useTranslation('options');
  const isDesktop = useIsDesktop();
  const { account } = useCurrentAccount();
  const rules = useTradingRules().data;
  const [right, setRight] = useState('call');
  const rights = isDesktop ? RIGHTS : [right];

  // The nearest expiry lists the others, so a link to one that has passed falls back to it.
  const { expiries = [], expiry: nearest } = useChain(instrument.symbol).data ?? {};
  const expiry = expiries.includes(askedExpiry) ? askedExpiry : nearest;
  const query = useChain(instrument.symbol, expiry === nearest ? undefined : expiry);

  return (
    <>
      <Stack padded gap={space.sm}>
        {isPaper(account) && <PaperBanner />}
        <Row justify="space-between">
          <LastPrice instrument={instrument} variant="price" />
          <Stack gap={space.xs} align="flex-end" grow>
            {/* A fund may trade all night, but its options do not. */}
            <StatusBadges instrument={{ ...instrument, class: 'option' }} brief />
            {Boolean(expiry && rules) && <Countdown expiry={expiry} now={rules.now} />}
          </Stack>
        </Row>
      </Stack>
      <Stack gap={space.xs} style={{ paddingVertical: space.sm }}>
        <Chips
          label={t('expiry')}
          options={expiries.map(value => ({ value, label: formatDate(value) }))}
          value={expiry}
          onChange={onExpiry}
          wrap={isDesktop}
          outlined
          padded
        />
        {!isDesktop && (
          <Stack padded>
            <Segmented
              label={t('right')}
              hideLabel
              options={RIGHTS.map(value => ({ value, label: t(`rights.${value}`) }))}
              value={right}
              onChange={setRight}
            />
          </Stack>
        )}
      </Stack>
      <ChainHeadings rights={rights} />
      <Stack grow>
        <StrikeList query={query} underlying={instrument.symbol} rights={rights} rules={rules} />
      </Stack>
      <AdviceNotice />
    </>
  );
}

export function OptionsChainScreen({ route, navigation }) {
  const { t } = useTranslation('options');
  const { underlying, expiry } = route.params;
  const query = useInstrument(underlying);
  return (
    <Screen
      scroll={false}
      width="wide"
      header={
        <Toolbar
          title={t('chainOf', { underlying })}
          actions={!useIsDesktop() && <AccountSwitcher variant="pill" style={{ maxWidth: 132, marginRight: 10 }} />}
        >
          {query.data && (
            <SymbolButton
              instrument={query.data}
              title={t('chainOf', { underlying: query.data.symbol })}
              filter="option_underlying"
              onPick={({ symbol }) => navigation.setParams({ underlying: symbol })}
            />
          )}
        </Toolbar>
      }
    >
      <DisclosureGate kind="options">
        <QueryView query={query} skeleton={<PageSkeleton padded />} quiet>
          {instrument => (
            <Chain
              key={instrument.symbol}
              instrument={instrument}
              askedExpiry={expiry}
              onExpiry={next => navigation.setParams({ expiry: next })}
            />
          )}
        </QueryView>
      </DisclosureGate>
    </Screen>
  );
}
