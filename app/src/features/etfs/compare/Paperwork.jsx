import { useTranslation } from 'react-i18next';
import { Panel, Section, Text } from '../../../shared';
import { space } from '../../../theme';
import { SmallPrint } from '../SmallPrint';

const POINTS = {
  AU: ['form', 'statement'],
  US: ['form', 'withheld', 'statement'],
  other: ['check'],
  unknown: ['check'],
};

function homeOf({ domicile }) {
  if (!domicile) return 'unknown';
  return domicile in POINTS ? domicile : 'other';
}

export function Paperwork({ funds }) {
  const { t } = useTranslation('etfs');
  return (
    <Section title={t('paperwork.title')} gap={space.md}>
      {Object.entries(POINTS).map(([home, points]) => {
        const symbols = funds.filter(fund => homeOf(fund) === home).map(fund => fund.symbol);
        if (symbols.length === 0) return null;
        return (
          <Panel key={home} title={t(`paperwork.${home}.title`, { symbols: symbols.join(', ') })}>
            {points.map(point => (
              <Text key={point} variant="small">
                {t(`paperwork.${home}.${point}`)}
              </Text>
            ))}
          </Panel>
        );
      })}
      <SmallPrint>{t('paperwork.note')}</SmallPrint>
    </Section>
  );
}
