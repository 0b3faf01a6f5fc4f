import { formatPrice } from '@brolga/core/format';
import { useTranslation } from 'react-i18next';
import { useQuote } from '../../hooks';
import { BigFigure, Change, Stack, Stat, Text, toneOf } from '../../shared';
import { shown, useLastPrice } from './figures';
import { PriceAge } from './StatusBadges';

/** One field of a live quote, which renders again only when that field changes. */
export function QuoteText({ symbol, field, format, ...text }) {
  return (
    <Text variant="label" numeric {...text}>
      {shown(
        useQuote(symbol, quote => quote[field]),
        format,
      )}
    </Text>
  );
}

export function QuoteStat({ symbol, field, align }) {
  const { t } = useTranslation('instrument');
  return (
    <Stat
      label={t(`quote.${field}`)}
      align={align}
      value={<QuoteText symbol={symbol} field={field} weight="semibold" />}
    />
  );
}

export function LastPrice({ instrument, variant }) {
  const { t } = useTranslation('instrument');
  const { last, ...change } = useLastPrice(instrument.symbol);
  const tone = toneOf(change.amount);
  return (
    <Stack role="group" aria-label={t('quote.last')} gap={0}>
      <BigFigure
        variant={variant}
        value={shown(last)}
        unit={instrument.currency}
        tone={tone === 'muted' ? 'text' : tone}
      />
      <Change {...change} format={formatPrice} variant={variant ? 'small' : 'label'} />
      <PriceAge instrument={instrument} />
    </Stack>
  );
}
