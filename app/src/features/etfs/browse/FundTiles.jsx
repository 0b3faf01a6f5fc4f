import { useIsOffline } from '../../../hooks';
import { openPath, pathTo } from '../../../navigation';
import { BigFigure, Change, Panel, Row, Sparkline, Text } from '../../../shared';
import { Greyed, space } from '../../../theme';
import { shown, titleOf, useLastPrice, useTrend } from '../../instrument';
import { WhileVisible } from './visibleRows';

const TILES = 3;

function FundTile({ fund }) {
  const { last, percent } = useLastPrice(fund.symbol);
  const trend = useTrend(fund.symbol).data;
  return (
    <Panel grow gap={space.xs} style={{ padding: space.sm }} onPress={() => openPath(pathTo.instrument(fund.symbol))}>
      <Row wrap gap={0} justify="space-between">
        <Text variant="label" weight="semibold">
          {titleOf(fund)}
        </Text>
        <Change percent={percent} variant="caption" />
      </Row>
      <BigFigure variant="body" value={shown(last)} unit={fund.currency} />
      <Sparkline values={trend} tone="muted" />
    </Panel>
  );
}

/** The list's first funds with their trends. They sit above its first row, and so stream while that row does. */
export function FundTiles({ funds }) {
  const isOffline = useIsOffline();
  return (
    <WhileVisible symbol={funds[0].symbol}>
      <Greyed when={isOffline}>
        <Row gap={space.sm} align="stretch">
          {funds.slice(0, TILES).map(fund => (
            <FundTile key={fund.symbol} fund={fund} />
          ))}
        </Row>
      </Greyed>
    </WhileVisible>
  );
}
