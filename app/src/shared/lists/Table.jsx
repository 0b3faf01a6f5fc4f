import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { makeStyles, sizes, space, styleFor } from '../../theme';
import { Icon } from '../basics/Icon';
import { Text } from '../basics/Text';
import { Tappable } from '../buttons/Tappable';
import { NO_FIGURE } from '../content/badges';
import { EndlessList, keyOfItem } from './EndlessList';

const SORT_ICONS = { ascending: 'arrow-up', descending: 'arrow-down', none: 'unfold-more-horizontal' };

const sized = styleFor((width, flex, align) => ({
  ...(width ? { width } : { flex, minWidth: 0 }),
  flexDirection: 'row',
  alignItems: 'center',
  justifyContent: align === 'right' ? 'flex-end' : 'flex-start',
}));
const cellStyle = ({ width, flex = 1, align }) => sized(width, flex, align);

function HeaderCell({ column, sort, onSort }) {
  const { t } = useTranslation('kit');
  const styles = useStyles();
  const { key, title, sortable, descendingFirst, align } = column;
  const order = { [key]: 'ascending', [`-${key}`]: 'descending' }[sort] ?? 'none';
  const tone = order === 'none' ? 'muted' : 'text';
  const heading = (
    <Text variant="small" tone={tone} align={align} style={styles.shrinks}>
      {title}
    </Text>
  );
  if (!sortable) return <View style={cellStyle(column)}>{heading}</View>;

  const descendsNext = order === 'none' ? descendingFirst : order === 'ascending';
  return (
    <Tappable
      label={t(`sort.${order}`, { title })}
      onPress={() => onSort(descendsNext ? `-${key}` : key)}
      style={[cellStyle(column), styles.sorter]}
    >
      {heading}
      <Icon name={SORT_ICONS[order]} size={13} tone={tone} />
    </Tappable>
  );
}

function Cell({ column, row }) {
  const content = column.render ? column.render(row) : (row[column.key] ?? NO_FIGURE);
  const isText = typeof content === 'string' || typeof content === 'number';
  return (
    <View style={cellStyle(column)}>
      {isText ? (
        <Text
          variant="label"
          weight={column.strong ? 'semibold' : 'regular'}
          align={column.align}
          numeric={column.align === 'right'}
          numberOfLines={column.lines ?? 2}
          grow
        >
          {content}
        </Text>
      ) : (
        content
      )}
    </View>
  );
}

function TableRow({ columns, row, onPress }) {
  const styles = useStyles();
  const cellsOf = isAction =>
    columns
      .filter(column => Boolean(column.action) === isAction)
      .map(column => <Cell key={column.key} column={column} row={row} />);
  const actions = cellsOf(true);
  const Frame = onPress ? Tappable : View;
  return (
    <View style={styles.line}>
      <Frame
        {...(onPress && { highlight: true, onPress: () => onPress(row) })}
        style={[styles.cells, actions.length > 0 && styles.beforeActions]}
      >
        {cellsOf(false)}
      </Frame>
      {actions.length > 0 && <View style={styles.actions}>{actions}</View>}
    </View>
  );
}

/**
 * Columns are `{ key, title, render, flex or width, align, strong, sortable, descendingFirst }`. Columns of buttons
 * come last, with a `width` and `action: true`. `sort` is a key, or `-key` to descend. Give it `rows`, or a `query`
 * and the other props of EndlessList to scroll without end under a fixed header.
 */
export function Table({
  columns,
  rows,
  query,
  sort,
  onSort,
  onRowPress,
  canPress = () => true,
  keyOf = keyOfItem,
  label,
  ...list
}) {
  const styles = useStyles();
  const rowProps = row => ({ columns, row, onPress: canPress(row) ? onRowPress : undefined });
  return (
    <View role="group" aria-label={label} style={query && styles.fill}>
      <View style={styles.line}>
        <View style={[styles.cells, styles.header]}>
          {columns.map(column => (
            <HeaderCell key={column.key} column={column} sort={sort} onSort={onSort} />
          ))}
        </View>
      </View>
      {query ? (
        <EndlessList query={query} keyOf={keyOf} renderItem={row => <TableRow {...rowProps(row)} />} {...list} />
      ) : (
        rows.map((row, index) => <TableRow key={keyOf(row, index)} {...rowProps(row)} />)
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  fill: { flex: 1 },
  line: { flexDirection: 'row', borderBottomWidth: 1, borderColor: colors.divider },
  cells: {
    flex: 1,
    minHeight: sizes.touch,
    flexDirection: 'row',
    gap: space.md,
    paddingHorizontal: space.gutter,
    paddingVertical: 6,
    outlineOffset: -2,
  },
  header: { minHeight: 34, paddingVertical: 0 },
  beforeActions: { paddingRight: space.md },
  actions: { flexDirection: 'row', gap: space.md, paddingRight: space.gutter },
  sorter: { minHeight: sizes.touch, gap: 2 },
  shrinks: { flexShrink: 1 },
}));
