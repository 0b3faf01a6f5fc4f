import { FIGURE_SORTS } from '@brolga/core/catalogue/filters';
import { formatQty } from '@brolga/core/format';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { Badge, Banner, EndlessList, Row, Stack, Text } from '../../../shared';
import { space } from '../../../theme';
import { PriceRow } from '../../instrument';
import { fieldText } from '../wording';
import { FundName } from './FundName';
import { FundTiles } from './FundTiles';
import { WhileVisible } from './visibleRows';

const FEE = 'expense_ratio_pct';
const TALL_ENOUGH_FOR_TILES = 760;

/** The phone's list. Each row's badge is the figure being sorted by, or else the fee. */
export function FundList({ query, choices, list, isNarrowed }) {
  const { t } = useTranslation('etfs');
  const field = FIGURE_SORTS.find(figure => choices.sort?.endsWith(figure)) ?? FEE;
  const { height, fontScale } = useWindowDimensions();
  const hasRoom = height / fontScale >= TALL_ENOUGH_FOR_TILES;
  const count = query.data?.total;
  const hasTiles = hasRoom && !isNarrowed && !choices.sort && count > 0;

  const header = (
    <Stack padded gap={space.sm} style={{ paddingTop: space.xs }}>
      {hasTiles && <FundTiles funds={query.data.items} />}
      {!isNarrowed && <Banner icon="tag-outline" title={t('browse.zeroBrokerage')} message={t('browse.otherFees')} />}
      {count > 0 && (
        <Row>
          <Text variant="small" tone="muted" role="status" grow>
            {t('browse.countWith', { count, total: formatQty(count), figure: t(`fields.${field}`).toLowerCase() })}
          </Text>
          <Text variant="small" tone="muted">
            {t('browse.priceToday')}
          </Text>
        </Row>
      )}
    </Stack>
  );
  function badgeOf(fund) {
    const figure = fieldText(t, fund, field);
    return field === FEE && fund[FEE] !== null ? t('browse.fee', { figure }) : figure;
  }
  const row = fund => (
    <WhileVisible symbol={fund.symbol}>
      <PriceRow
        instrument={fund}
        subtitle={<FundName fund={fund} />}
        badge={fund.sample ? undefined : <Badge title={badgeOf(fund)} />}
      />
    </WhileVisible>
  );
  // Until it is next scrolled, FlashList works out which rows are visible from its header's former height.
  return <EndlessList key={`${hasTiles} ${isNarrowed}`} query={query} header={header} renderItem={row} {...list} />;
}
