import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { openPath, pathTo } from '../../../navigation';
import { Badge, Dot, Row, seriesColor, Stack, Tappable, Text } from '../../../shared';
import { makeStyles, sizes, space, useIsDesktop, useTheme } from '../../../theme';
import { SmallPrint } from '../SmallPrint';
import { SourceNotes, useFootnotes } from '../SourceNotes';
import { useOldDate } from '../useOldDate';
import { fieldText, fieldTone } from '../wording';

const FIGURES = [
  'expense_ratio_pct',
  'return_1y_pct',
  'return_3y_pct',
  'return_5y_pct',
  'yield_pct',
  'franked_pct',
  'net_assets',
  'holdings_count',
];
const FIELDS = [...FIGURES, 'benchmark', 'market', 'domicile', 'asset_class', 'region', 'hedged', 'gearing'];

/** On a phone the label goes above its figures, which leaves the width for four funds. */
function GridRow({ label, funds, cell }) {
  const styles = useStyles();
  const isDesktop = useIsDesktop();
  return (
    <View role="group" aria-label={label} style={[styles.row, isDesktop && styles.across]}>
      {(isDesktop || Boolean(label)) && (
        <Text variant={isDesktop ? 'label' : 'caption'} tone="muted" style={isDesktop && styles.label}>
          {label}
        </Text>
      )}
      <Row gap={space.sm} align="flex-start" grow={isDesktop}>
        {funds.map((fund, index) => (
          <Stack key={fund.symbol} gap={2} grow>
            {cell(fund, index)}
          </Stack>
        ))}
      </Row>
    </View>
  );
}

export function FigureGrid({ funds }) {
  const { t } = useTranslation('etfs');
  const { colors } = useTheme();
  const styles = useStyles();
  const isDesktop = useIsDesktop();
  const oldDate = useOldDate();
  const footnotes = useFootnotes(FIELDS.flatMap(field => funds.map(fund => fund.sources[field])));
  const known = FIELDS.filter(field => funds.some(fund => fund[field] !== null));
  const unknown = FIELDS.filter(field => !known.includes(field)).map(field => t(`fields.${field}`).toLowerCase());
  const variant = isDesktop || funds.length < 4 ? 'label' : 'small';

  const heading = (fund, index) => (
    <Tappable role="link" style={styles.heading} onPress={() => openPath(pathTo.instrument(fund.symbol))}>
      <Row gap={5}>
        <Dot color={seriesColor(colors, index)} />
        <Text variant={isDesktop ? 'lead' : variant} weight="semibold">
          {fund.symbol}
        </Text>
      </Row>
      <SmallPrint numberOfLines={4}>{fund.name}</SmallPrint>
      {fund.leveraged && <Badge tone="loss" title={fieldText(t, fund, 'gearing')} />}
    </Tappable>
  );
  const ageOf = (fund, field) => FIGURES.includes(field) && oldDate(fund.sources[field]?.as_of);
  const figure = (fund, field) => (
    <>
      <Text
        variant={variant}
        weight={fund[field] === null ? 'regular' : 'semibold'}
        tone={fieldTone(fund, field)}
        numeric
      >
        {fieldText(t, fund, field)}
        <Text variant={variant} weight="regular" tone="muted">
          {footnotes.markOf(fund.sources[field])}
        </Text>
      </Text>
      {ageOf(fund, field) && <SmallPrint>{ageOf(fund, field)}</SmallPrint>}
    </>
  );
  return (
    <Stack gap={space.md}>
      <View>
        <GridRow funds={funds} cell={heading} />
        {known.map(field => (
          <GridRow key={field} label={t(`fields.${field}`)} funds={funds} cell={fund => figure(fund, field)} />
        ))}
      </View>
      {unknown.length > 0 && (
        <Text variant="small" tone="muted">
          {t('compare.unknown', { fields: unknown.join(', ') })}
        </Text>
      )}
      <SourceNotes footnotes={footnotes} />
      <SmallPrint>{`${t('compare.datesDiffer')} ${t('pastReturns')}`}</SmallPrint>
    </Stack>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  row: { gap: space.xs, paddingVertical: space.sm, borderBottomWidth: 1, borderColor: colors.divider },
  across: { flexDirection: 'row' },
  label: { width: 200 },
  heading: { minHeight: sizes.touch, gap: 2, alignItems: 'flex-start' },
}));
