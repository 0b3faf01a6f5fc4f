import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Bleed, ListRow, Sheet, ValueRow } from '../../../shared';
import { useMoney } from '../../accounts';
import { SmallPrint } from '../SmallPrint';
import { fieldText } from '../wording';

export function YearlyFees({ fees }) {
  const { t } = useTranslation('etfs');
  const money = useMoney();
  const [isOpen, setOpen] = useState(false);
  if (fees.funds.length === 0) return null;
  const unknown = fees.funds.filter(fund => fund.yearly_fee === null).map(fund => fund.symbol);
  const ratioOf = part => fieldText(t, part, 'expense_ratio_pct');
  const feeOf = part => (part.yearly_fee === null ? t('notAvailable') : money(part.yearly_fee, 'AUD'));
  const notes = [
    fees.yearly_fee !== null && t('yearlyFees.average', { ratio: ratioOf(fees) }),
    unknown.length > 0 && t('yearlyFees.unknown', { symbols: unknown.join(', ') }),
  ];
  return (
    <>
      <Bleed>
        <ListRow
          icon="percent-outline"
          title={t('yearlyFees.title')}
          subtitle={notes.filter(Boolean).join('. ')}
          value={feeOf(fees)}
          valueHint={t('yearlyFees.aYear')}
          chevron
          onPress={() => setOpen(true)}
        />
      </Bleed>
      <Sheet visible={isOpen} title={t('yearlyFees.sheet')} onClose={() => setOpen(false)}>
        {fees.funds.map(fund => (
          <ValueRow
            key={fund.symbol}
            label={fund.symbol}
            hint={fund.yearly_fee && t('yearlyFees.of', { ratio: ratioOf(fund), value: money(fund.value, 'AUD') })}
            value={feeOf(fund)}
          />
        ))}
        <SmallPrint>{t('yearlyFees.note')}</SmallPrint>
      </Sheet>
    </>
  );
}
