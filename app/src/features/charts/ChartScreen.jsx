import { useQuote } from '../../hooks';
import { AdviceNotice, BigFigure, Change, QueryView, Row, Screen, Stack } from '../../shared';
import { space } from '../../theme';
import { dayChangeOf, shown, titleOf } from '../instrument/figures';
import { useInstrument } from '../instrument/queries';
import { ChartSkeleton } from './ChartSkeleton';
import { PriceChart } from './PriceChart';

function LastPrice({ instrument }) {
  const quote = useQuote(instrument.symbol);
  return (
    <Row style={{ paddingRight: space.sm }}>
      <Stack gap={0} align="flex-end">
        <BigFigure variant="heading" value={shown(quote?.last)} unit={instrument.currency} />
        <Change percent={dayChangeOf(quote).percent} />
      </Stack>
    </Row>
  );
}

export function ChartScreen({ route }) {
  const query = useInstrument(route.params.symbol);
  const instrument = query.data;
  return (
    <Screen
      title={instrument ? titleOf(instrument) : route.params.symbol}
      subtitle={instrument?.name}
      actions={instrument && <LastPrice instrument={instrument} />}
      width="full"
      scroll={false}
    >
      <Stack gap={0} padded grow>
        <QueryView query={query} skeleton={<ChartSkeleton />}>
          {() => <PriceChart instrument={instrument} isFullScreen />}
        </QueryView>
      </Stack>
      <AdviceNotice />
    </Screen>
  );
}
