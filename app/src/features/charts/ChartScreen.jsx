import { useIsOffline } from '../../hooks';
import { AdviceNotice, QueryView, Screen, Stack } from '../../shared';
import { Greyed, space } from '../../theme';
import { LastPrice, StatusBadges, titleOf, useInstrument } from '../instrument';
import { ChartSkeleton } from './ChartSkeleton';
import { PriceChart } from './PriceChart';

function Price({ instrument }) {
  return (
    <Greyed when={useIsOffline()}>
      <Stack style={{ paddingHorizontal: space.sm }}>
        <LastPrice instrument={instrument} variant="heading" />
      </Stack>
    </Greyed>
  );
}

export function ChartScreen({ route }) {
  const query = useInstrument(route.params.symbol);
  const instrument = query.data;
  return (
    <Screen
      title={instrument ? titleOf(instrument) : route.params.symbol}
      subtitle={instrument?.name}
      actions={instrument && <Price instrument={instrument} />}
      width="full"
      scroll={false}
    >
      <Stack gap={0} padded grow>
        <QueryView query={query} skeleton={<ChartSkeleton />} quiet>
          {() => (
            <>
              <StatusBadges instrument={instrument} brief />
              <PriceChart instrument={instrument} isFullScreen />
            </>
          )}
        </QueryView>
      </Stack>
      <AdviceNotice />
    </Screen>
  );
}
