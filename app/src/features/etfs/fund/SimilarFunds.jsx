import { useTranslation } from 'react-i18next';
import { Bleed, Section } from '../../../shared';
import { InstrumentRow } from '../../instrument';
import { SmallPrint } from '../SmallPrint';
import { SourceNotes, useFootnotes } from '../SourceNotes';
import { fieldText } from '../wording';
import { CheaperFunds, SideBySideLink } from './CheaperFunds';

/** Similar funds with their fees. A row opens its fund unless `onPress` says otherwise. */
export function SimilarRows({ funds, ...row }) {
  const { t } = useTranslation('etfs');
  const footnotes = useFootnotes(funds.map(fund => fund.sources.expense_ratio_pct));
  return (
    <>
      <Bleed>
        {funds.map(fund => (
          <InstrumentRow
            key={fund.symbol}
            instrument={fund}
            value={fieldText(t, fund, 'expense_ratio_pct')}
            valueHint={`${t('fund.feeAYear')}${footnotes.markOf(fund.sources.expense_ratio_pct)}`}
            {...row}
          />
        ))}
      </Bleed>
      <SourceNotes footnotes={footnotes} />
      <SmallPrint>{t('fund.similarNote')}</SmallPrint>
    </>
  );
}

export function SimilarFunds({ fund, account }) {
  const { t } = useTranslation('etfs');
  return (
    <>
      <CheaperFunds fund={fund} account={account} />
      {fund.similar.length > 0 && (
        <Section title={t('fund.similar')} trailing={<SideBySideLink funds={[fund, ...fund.similar]} />}>
          <SimilarRows funds={fund.similar} />
        </Section>
      )}
    </>
  );
}
