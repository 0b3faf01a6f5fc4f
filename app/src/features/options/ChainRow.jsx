import { formatCompact, formatDecimal } from '@brolga/core/format';
import { dec } from '@brolga/core/money';
import { isInTheMoney } from '@brolga/core/options/contracts';
import { impliedVolatility } from '@brolga/core/options/volatility';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useQuote } from '../../hooks';
import { quoteBoard } from '../../services/socket/quoteBoard';
import { Tappable, Text } from '../../shared';
import { makeStyles, sizes, space, typeScale, useHasLargeText } from '../../theme';
import { shown } from '../instrument';

/** In large text a contract's five figures take two lines. */
export function useRowHeight() {
  const twoLines = 2 * (typeScale.label.lineHeight * useWindowDimensions().fontScale + space.xs);
  return (useHasLargeText() ? twoLines : sizes.touch) + 1;
}

const useCellStyle = () => (useHasLargeText() ? { width: '33%' } : { flex: 1, minWidth: 0 });

const COLUMNS = ['bid', 'ask', 'volume', 'interest', 'volatility'];
const TONES = { bid: 'gain', ask: 'loss' };

function ContractCells({ contract, rules, onPress }) {
  const { t } = useTranslation('options');
  const styles = useStyles();
  const cell = useCellStyle();
  const live = useQuote(contract.symbol);
  const inTheMoney = useQuote(contract.underlying, ({ last }) => isInTheMoney(contract, last));
  // Read, not watched: a tick of the underlying must not render every row.
  const spot = quoteBoard.get(contract.underlying)?.last;
  const quote = live ?? contract;
  const volatility =
    live && spot && rules ? impliedVolatility(contract, { ...rules, quote, spot }) : contract.implied_volatility;
  const figures = {
    bid: shown(quote.bid),
    ask: shown(quote.ask),
    volume: shown(quote.volume, formatCompact),
    interest: shown(quote.open_interest ?? contract.open_interest, formatCompact),
    volatility: shown(volatility, fraction => `${formatDecimal(dec(fraction).times(100), 1)}%`),
  };
  return (
    <Tappable
      highlight
      onPress={() => onPress(contract.symbol)}
      style={[styles.side, styles.tall, inTheMoney && styles.inTheMoney]}
    >
      {COLUMNS.map(column => (
        <Text
          key={column}
          aria-label={t(`spoken.${column}`, { name: contract.name, figure: figures[column] })}
          variant="label"
          weight={TONES[column] && 'semibold'}
          tone={TONES[column]}
          align="right"
          numeric
          style={cell}
        >
          {figures[column]}
        </Text>
      ))}
    </Tappable>
  );
}

/** One side beside the strike, or calls and puts on either side of it. */
function Sides({ rights, strike, renderSide, style }) {
  const styles = useStyles();
  return (
    <View style={[styles.row, style]}>
      {rights.length > 1 && renderSide(rights[0])}
      <View style={styles.strike}>{strike}</View>
      {renderSide(rights[rights.length - 1])}
    </View>
  );
}

export function ChainHeadings({ rights }) {
  const { t } = useTranslation('options');
  const styles = useStyles();
  const cell = useCellStyle();
  const heading = (column, props) => (
    <Text key={column} variant="caption" tone="muted" {...props}>
      {t(`columns.${column}`)}
    </Text>
  );
  const title = right => (
    <Text weight="semibold" align="center" grow style={styles.headings}>
      {t(`rights.${right}`)}
    </Text>
  );
  return (
    <>
      {rights.length > 1 && <Sides rights={rights} renderSide={title} />}
      <Sides
        rights={rights}
        strike={heading('strike')}
        renderSide={() => (
          <View style={[styles.side, styles.headings]}>
            {COLUMNS.map(column => heading(column, { align: 'right', style: cell }))}
          </View>
        )}
      />
    </>
  );
}

/** `row` is `{ strike, below, call, put }`. A line above it marks where the underlying's price lies. */
export function ChainRow({ row, underlying, rights, rules, onPress }) {
  const styles = useStyles();
  const isAtTheMoney = useQuote(underlying, ({ last }) => dec(last).gt(row.below) && dec(last).lte(row.strike));
  return (
    <Sides
      rights={rights}
      style={isAtTheMoney && styles.atTheMoney}
      strike={
        <Text variant="label" weight="semibold" numeric>
          {formatDecimal(row.strike, 0, 3)}
        </Text>
      }
      renderSide={right =>
        row[right] ? (
          <ContractCells contract={row[right]} rules={rules} onPress={onPress} />
        ) : (
          <View style={[styles.side, styles.tall]} />
        )
      }
    />
  );
}

const useStyles = makeStyles(({ colors }) => ({
  row: { flexDirection: 'row', borderTopWidth: 1, borderColor: colors.divider },
  atTheMoney: { borderColor: colors.text },
  strike: { width: 64, alignItems: 'center', justifyContent: 'center', backgroundColor: colors.panel },
  side: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    paddingRight: space.gutter,
    outlineOffset: -2,
  },
  tall: { minHeight: sizes.touch, paddingVertical: space.xs },
  inTheMoney: { backgroundColor: colors.goldTint },
  headings: { paddingVertical: space.sm },
}));
