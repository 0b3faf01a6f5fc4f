import { formatAmount, formatMoney } from '@brolga/core/format';
import { useTranslation } from 'react-i18next';
import { BigFigure, Change, Row, Stack, Text } from '../../shared';
import { MaskButton, useIsMasked, useMask } from '../accounts';
import { shown } from '../instrument';

// The button keeps its full target without pushing the figure away from its label.
const LABEL_ROW = { marginVertical: -10 };

/** A value in USD, over its unrealised result and its value in AUD. */
export function CryptoValue({ label, usd, aud, gain, gainPct }) {
  const { t } = useTranslation('crypto');
  const mask = useMask();
  const isMasked = useIsMasked();
  return (
    <Stack role="group" aria-label={label} gap={2}>
      <Row gap={0} style={LABEL_ROW}>
        <Text tone="muted">{label}</Text>
        <MaskButton />
      </Row>
      <BigFigure value={mask(shown(usd, formatAmount))} unit="USD" />
      <Text variant="label" tone="muted">
        <Change variant="label" amount={isMasked ? null : gain} percent={gainPct} />{' '}
        {t('unrealised', { aud: mask(shown(aud, amount => formatMoney(amount, 'AUD'))) })}
      </Text>
    </Stack>
  );
}
