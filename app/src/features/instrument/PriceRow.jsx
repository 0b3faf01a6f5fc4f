import { memo } from 'react';
import { useIsOffline } from '../../hooks';
import { BigFigure, Change, ChangeBadge, Stack, Text } from '../../shared';
import { Greyed, useHasLargeText } from '../../theme';
import { shown, useLastPrice } from './figures';
import { InstrumentRow } from './InstrumentRow';

// Only this part of a row renders again on a tick.
export function LivePrice({ instrument, compact }) {
  const hasLargeText = useHasLargeText();
  const { last, percent } = useLastPrice(instrument.symbol);
  return (
    <Greyed when={useIsOffline()}>
      <Stack gap={1} align="flex-end">
        <BigFigure variant="body" value={shown(last)} unit={compact && instrument.currency} />
        {compact ? (
          <Change percent={percent} />
        ) : (
          <Text variant="small" tone="muted">
            {instrument.currency}
          </Text>
        )}
        {!compact && hasLargeText && <Change percent={percent} />}
      </Stack>
      {!compact && !hasLargeText && <ChangeBadge percent={percent} />}
    </Greyed>
  );
}

/** An instrument with its live price and today's change. `compact` is for a narrow column. */
export const PriceRow = memo(function PriceRow({ instrument, compact, ...row }) {
  return (
    <InstrumentRow
      instrument={instrument}
      trailing={<LivePrice instrument={instrument} compact={compact} />}
      {...row}
    />
  );
});
