import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Section, Stack, ValueRow } from '../../../shared';
import { radius, space, useTheme } from '../../../theme';
import { SmallPrint } from '../SmallPrint';
import { fieldText, fieldTone } from '../wording';
import { Cited } from './citations';
import { knownOf, RETURNS } from './pageFields';

const BAR = { height: 4, minWidth: 4, borderRadius: radius.pill };

export function Returns({ fund, citations }) {
  const { t } = useTranslation('etfs');
  const { colors } = useTheme();
  const fields = knownOf(fund, RETURNS);
  const largest = Math.max(...fields.map(field => Math.abs(fund[field]))) || 1;
  const barOf = value => ({
    ...BAR,
    width: `${(100 * Math.abs(value)) / largest}%`,
    backgroundColor: value < 0 ? colors.chartDown : colors.chartUp,
  });
  return (
    <Section title={t('page.returns')} gap={space.md}>
      {fields.map(field => (
        <Stack key={field} gap={space.xs}>
          <ValueRow
            label={t(`page.periods.${field}`)}
            valueHint={citations.ageOf(field)}
            value={
              <Cited field={field} citations={citations} variant="label" tone={fieldTone(fund, field)}>
                {fieldText(t, fund, field)}
              </Cited>
            }
          />
          <View style={barOf(fund[field])} />
        </Stack>
      ))}
      <SmallPrint>{t('pastReturns')}</SmallPrint>
    </Section>
  );
}
