import { tickerOf } from '@brolga/core/instruments/symbols';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { InstrumentAvatar, itemsOf, ListRow, ListSkeleton, QueryView, Section, Shortened } from '../../shared';
import { can, useMoney, usePositions } from '../accounts';
import { useSources } from '../plans';
import { ChoiceSheet, describeChoice } from './ChoiceSheet';
import { useChoices } from './queries';

const LISTED_AT_FIRST = 4;

const choiceOf = (choices, symbol) =>
  choices.holdings.find(holding => holding.symbol === symbol) ?? {
    ...choices.default,
    symbol,
    follows_default: Boolean(symbol),
  };

/** Each of `rows` is a `ListRow`'s props with a holding's `symbol`, or with none for the account's default. */
function ChoiceRows({ account, rows }) {
  const { t } = useTranslation('income');
  const money = useMoney();
  const plans = useSources('plans', account.id).data?.items ?? [];
  const [sheet, setSheet] = useState({ visible: false });
  const mayChange = can(account, 'trade');

  function drawRow(choice, { symbol, ...row }) {
    const notes = [
      describeChoice(t, choice, plans),
      choice.follows_default && t('choice.byDefault'),
      Number(choice.carry) > 0 && t('choice.carrying', { amount: money(choice.carry, choice.currency) }),
    ];
    const open = () => setSheet({ symbol, visible: true });
    return (
      <ListRow
        key={symbol ?? ''}
        padded={false}
        subtitle={notes.filter(Boolean).join(' · ')}
        {...row}
        {...(mayChange && { chevron: true, onPress: open })}
      />
    );
  }

  return (
    <QueryView quiet query={useChoices(account)} skeleton={<ListSkeleton rows={1} padded={false} />}>
      {choices => (
        <>
          <Shortened items={rows} first={LISTED_AT_FIRST}>
            {shown => shown.map(row => drawRow(choiceOf(choices, row.symbol), row))}
          </Shortened>
          <ChoiceSheet
            account={account}
            plans={plans}
            current={choiceOf(choices, sheet.symbol)}
            fallback={choices.default}
            visible={sheet.visible}
            onClose={() => setSheet({ ...sheet, visible: false })}
          />
        </>
      )}
    </QueryView>
  );
}

export function HoldingChoice({ account, symbol }) {
  const { t } = useTranslation('income');
  return <ChoiceRows account={account} rows={[{ symbol, icon: 'autorenew', title: t('choice.title') }]} />;
}

export function AccountChoices({ account }) {
  const { t } = useTranslation('income');
  const holdings = itemsOf(usePositions(account.id).data)
    .filter(position => ['share', 'etf'].includes(position.class))
    .map(({ symbol }) => ({ symbol, title: tickerOf(symbol), leading: <InstrumentAvatar symbol={symbol} /> }));
  return (
    <Section title={t('choice.title')} gap={0}>
      <ChoiceRows account={account} rows={[{ icon: 'autorenew', title: t('choice.default') }, ...holdings]} />
    </Section>
  );
}
