import { useTranslation } from 'react-i18next';
import { Section, ValueRow } from '../../../shared';
import { space } from '../../../theme';
import { SmallPrint } from '../SmallPrint';
import { fieldText, fieldTone, sourceText } from '../wording';

const FIGURES = ['net_assets', 'yield_pct', 'distributions', 'return_3y_pct', 'return_5y_pct'];
const DESCRIPTION = ['benchmark', 'issuer', 'asset_class', 'region', 'hedged', 'gearing', 'inception'];

function FactRows({ fund, fields }) {
  const { t } = useTranslation('etfs');
  return fields.map(field => (
    <ValueRow
      key={field}
      label={t(`fields.${field}`)}
      hint={t(`meanings.${field}`, { defaultValue: '' })}
      value={fieldText(t, fund, field)}
      tone={fieldTone(fund, field)}
      valueHint={fund.sources[field] && sourceText(t, fund.sources[field])}
    />
  ));
}

export function Figures({ fund }) {
  const { t } = useTranslation('etfs');
  return (
    <Section title={t('fund.figures')} gap={space.md}>
      <FactRows fund={fund} fields={FIGURES} />
      <SmallPrint>{t('pastReturns')}</SmallPrint>
    </Section>
  );
}

export function About({ fund }) {
  const { t } = useTranslation('etfs');
  return (
    <Section title={t('fund.about')} gap={space.md}>
      <FactRows fund={fund} fields={DESCRIPTION} />
      <ValueRow label={t('fund.hours')} value={t(`hours.${fund.market}`)} valueHint={t(`hoursNote.${fund.market}`)} />
    </Section>
  );
}
