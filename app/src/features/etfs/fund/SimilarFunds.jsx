import { MAX_COMPARED } from '@brolga/core/catalogue/filters';
import { useTranslation } from 'react-i18next';
import { openPath, pathTo } from '../../../navigation';
import { Bleed, Section, TextLink } from '../../../shared';
import { InstrumentRow } from '../../instrument';
import { SmallPrint } from '../SmallPrint';
import { SourceNotes, useFootnotes } from '../SourceNotes';
import { fieldText } from '../wording';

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

export function SimilarFunds({ fund }) {
  const { t } = useTranslation('etfs');
  if (fund.similar.length === 0) return null;
  const symbols = [fund, ...fund.similar].slice(0, MAX_COMPARED).map(({ symbol }) => symbol);
  return (
    <Section
      title={t('fund.similar')}
      trailing={
        <TextLink
          title={t('fund.sideBySide')}
          onPress={() => openPath(pathTo.compare({ symbols: symbols.join(',') }))}
        />
      }
    >
      <SimilarRows funds={fund.similar} />
    </Section>
  );
}
