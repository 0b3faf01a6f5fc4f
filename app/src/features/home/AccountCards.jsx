import { formatAmount, formatMoney } from '@brolga/core/format';
import { sumOf } from '@brolga/core/money';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useIsOffline } from '../../hooks';
import { Bleed, Change, Panel, Row, Sparkline, Stack, Text, ValueRow } from '../../shared';
import { Greyed, space } from '../../theme';
import { can, useCurrentAccount, useDailyValues, useMask, useValuation, useValuations } from '../accounts';

function CardFigures({ account }) {
  const { t } = useTranslation('accounts');
  const mask = useMask();
  const valuation = useValuation(account);
  const past = useDailyValues(account.id).data?.items ?? [];
  return (
    <>
      <Text variant="lead" numeric>
        {mask(formatAmount(valuation.total_value))}
      </Text>
      {account.state === 'active' ? (
        <Row justify="space-between">
          <Change percent={valuation.day_change_pct} />
          <Sparkline values={[...past, valuation].map(day => day.total_value)} height={18} style={styles.trend} />
        </Row>
      ) : (
        <Text variant="small" weight="medium" tone="gold">
          {t(`states.${account.state}`)}
        </Text>
      )}
    </>
  );
}

function Card({ account, style, ...panel }) {
  return (
    <Panel gap={2} style={[styles.card, style]} {...panel}>
      <Text variant="small" tone="muted" numberOfLines={1}>
        {account.name}
      </Text>
      <CardFigures account={account} />
    </Panel>
  );
}

/** An accountant's clients are no part of their own wealth. */
function RealTotal({ accounts }) {
  const { t } = useTranslation('home');
  const mask = useMask();
  const valuations = useValuations(accounts.filter(account => can(account, 'trade')));
  if (valuations.length === 0) return null;
  return (
    <ValueRow
      label={t('allAccounts')}
      hint={t('cardKey')}
      value={mask(formatMoney(sumOf(valuations, 'total_value'), 'AUD'))}
    />
  );
}

/** A card for each real account, where there are several. */
export function AccountCards() {
  const { t } = useTranslation('home');
  const isOffline = useIsOffline();
  const { account: current, accounts, select } = useCurrentAccount({ realOnly: true });
  if (accounts.length < 2) return null;

  const cards = (
    <Row role="radiogroup" aria-label={t('accounts')} align="stretch" padded style={styles.fill}>
      {accounts.map(account => (
        <Card
          key={account.id}
          account={account}
          role="radio"
          aria-checked={account === current}
          selected={account === current}
          onPress={() => select(account.id)}
        />
      ))}
    </Row>
  );
  return (
    <Greyed when={isOffline}>
      <Stack gap={space.sm}>
        <Bleed>
          <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.fill}>
            {cards}
          </ScrollView>
        </Bleed>
        <RealTotal accounts={accounts} />
      </Stack>
    </Greyed>
  );
}

/** For desktop, where the current account's figures are already on the page. */
export function OtherAccounts() {
  const { t } = useTranslation('home');
  const { account: current, accounts, select } = useCurrentAccount({ realOnly: true });
  if (accounts.length < 2) return null;
  return (
    <Stack role="group" aria-label={t('otherAccounts')} gap={space.sm}>
      <Row gap={space.sm} align="stretch" wrap>
        {accounts
          .filter(account => account !== current)
          .map(account => (
            <Card key={account.id} account={account} onPress={() => select(account.id)} style={styles.wrapping} />
          ))}
      </Row>
      <RealTotal accounts={accounts} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  wrapping: { flexBasis: 130 },
  trend: { flex: 1, minWidth: 32, maxWidth: 96 },
  card: { flexGrow: 1, minWidth: 112, paddingHorizontal: 10, paddingVertical: space.sm },
});
