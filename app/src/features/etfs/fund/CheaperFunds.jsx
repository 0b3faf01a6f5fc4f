import { MAX_COMPARED } from '@brolga/core/catalogue/filters';
import { EXAMPLE_BALANCE, yearlySaving } from '@brolga/core/catalogue/fundFees';
import { formatMoney } from '@brolga/core/format';
import { useTranslation } from 'react-i18next';
import { openPath, pathTo } from '../../../navigation';
import { Bleed, Section, Stack, Text, TextLink } from '../../../shared';
import { useMoney, usePositions } from '../../accounts';
import { InstrumentRow } from '../../instrument';
import { SmallPrint } from '../SmallPrint';
import { SourceNotes, useFootnotes } from '../SourceNotes';
import { fieldText, shareText } from '../wording';

export function SideBySideLink({ funds }) {
  const { t } = useTranslation('etfs');
  const symbols = funds.slice(0, MAX_COMPARED).map(({ symbol }) => symbol);
  return (
    <TextLink title={t('fund.sideBySide')} onPress={() => openPath(pathTo.compare({ symbols: symbols.join(',') }))} />
  );
}

/** `held` is the value in AUD of what the account holds of the fund, if anything. */
function Savings({ fund, held }) {
  const { t } = useTranslation('etfs');
  const maskedMoney = useMoney();
  const money = amount => (held ? maskedMoney : formatMoney)(amount, 'AUD');
  const value = held ?? EXAMPLE_BALANCE;
  const footnotes = useFootnotes([fund, ...fund.cheaper].map(each => each.sources.expense_ratio_pct));
  const feeOf = each => ({
    fee: fieldText(t, each, 'expense_ratio_pct'),
    mark: footnotes.markOf(each.sources.expense_ratio_pct),
  });
  const reasonFor = other =>
    t(`cheaper.same.${other.same}`, { ...feeOf(other), share: other.overlap_pct && shareText(other.overlap_pct) });
  const hasUsFunds = fund.market !== 'US' && fund.cheaper.some(other => other.market === 'US');
  return (
    <Section title={t('cheaper.title')} trailing={<SideBySideLink funds={[fund, ...fund.cheaper]} />}>
      <SmallPrint variant="small">
        {t(held ? 'cheaper.onHolding' : 'cheaper.onExample', {
          symbol: fund.symbol,
          ...feeOf(fund),
          value: money(value),
        })}
      </SmallPrint>
      <Bleed>
        {fund.cheaper.map(other => (
          <InstrumentRow
            key={other.symbol}
            instrument={other}
            subtitle={
              <Stack gap={1}>
                <SmallPrint variant="small" numberOfLines={1}>
                  {other.name}
                </SmallPrint>
                <SmallPrint variant="small">{reasonFor(other)}</SmallPrint>
              </Stack>
            }
            value={
              <Text weight="semibold" tone="gain" numeric>
                {money(yearlySaving(value, fund, other))}
              </Text>
            }
            valueHint={t('cheaper.less')}
          />
        ))}
      </Bleed>
      <SourceNotes footnotes={footnotes} />
      <SmallPrint>
        {t('cheaper.note')} {hasUsFunds && t('cheaper.usNote')}
      </SmallPrint>
    </Section>
  );
}

function AccountSavings({ fund, account }) {
  const position = usePositions(account.id).data?.items.find(({ symbol }) => symbol === fund.symbol);
  return <Savings fund={fund} held={position?.market_value_aud} />;
}

export function CheaperFunds({ fund, account }) {
  if (fund.cheaper.length === 0) return null;
  return account ? <AccountSavings fund={fund} account={account} /> : <Savings fund={fund} />;
}
