import { formatAmount, formatMoney } from '@brolga/core/format';
import { useTranslation } from 'react-i18next';
import { BigFigure, Change, Row, Stack, Text } from '../../shared';
import { MaskButton, useIsMasked, useMask } from '../accounts';
import { shown } from '../instrument';

// The button keeps its full target without pushing the figure away from its label.
const LABEL_ROW = { marginVertical: -10 };

/** A value in its own currency, over its unrealised result and, if that is not AUD, its value in AUD. */
export function HoldingValue({ label, currency, value, aud, gain, gainPct }) {
  const { t } = useTranslation('holdings');
  const mask = useMask();
  const isMasked = useIsMasked();
  const inAud = mask(shown(aud, amount => formatMoney(amount, 'AUD')));
  return (
    <Stack role="group" aria-label={label} gap={2}>
      <Row gap={0} style={LABEL_ROW}>
        <Text tone="muted" numberOfLines={1} style={{ flexShrink: 1 }}>
          {label}
        </Text>
        <MaskButton />
      </Row>
      <BigFigure value={mask(shown(value, formatAmount))} unit={currency} />
      <Text variant="label" tone="muted">
        <Change variant="label" amount={isMasked ? null : gain} percent={gainPct} />{' '}
        {t(currency === 'AUD' ? 'unrealised' : 'unrealisedWithAud', { aud: inAud })}
      </Text>
    </Stack>
  );
}
