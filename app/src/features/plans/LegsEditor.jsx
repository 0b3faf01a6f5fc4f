import { dec, sum } from '@brolga/core/money';
import { evenPercentages } from '@brolga/core/plans/split';
import { investableClasses, MAX_LEGS } from '@brolga/core/plans/terms';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Slot } from '../../navigation';
import {
  AllocationBar,
  Button,
  FieldError,
  fieldProps,
  Icon,
  IconButton,
  InstrumentAvatar,
  NumberField,
  readNumber,
  Row,
  Section,
  Stack,
  Text,
  useErrorInView,
} from '../../shared';
import { space } from '../../theme';
import { GearingWarning } from '../etfs';
import { InstrumentPicker, useInstrument } from '../instrument';
import { formatShare } from './labels';

// `field` names a leg's percentage: "pct" in a plan and "weight" in a basket.

const sharesOf = (legs, field) => legs.map(leg => dec(readNumber(leg[field], '%').value ?? 0));

export const legNumbers = (legs, field) =>
  Object.fromEntries(legs.map((leg, index) => [`legs.${index}.${field}`, '%']));

/** Why the legs cannot be saved yet, or null. */
export function legsProblem(t, legs, field) {
  if (legs.length === 0) return t('plans:legs.noneYet');
  const gap = dec(100).minus(sum(sharesOf(legs, field)));
  return gap.eq(0) ? null : t(gap.gt(0) ? 'plans:legs.under' : 'plans:legs.over', { gap: formatShare(gap.abs()) });
}

function LegRow({ symbol, input: { error, ...input }, onRemove }) {
  const { t } = useTranslation('plans');
  const instrument = useInstrument(symbol).data;
  return (
    <Stack ref={useErrorInView(error, input.attempt)} gap={space.xs}>
      <Row>
        <InstrumentAvatar symbol={symbol} />
        <Stack gap={1} grow>
          <Text weight="semibold">{symbol}</Text>
          <Text variant="small" tone="muted" numberOfLines={1}>
            {instrument?.name}
          </Text>
        </Stack>
        <NumberField
          label={t('legs.shareOf', { symbol })}
          hideLabel
          placeholder="0"
          suffix="%"
          selectTextOnFocus
          aria-invalid={Boolean(error)}
          style={styles.share}
          {...input}
        />
        <IconButton
          icon="close"
          tone="muted"
          size={20}
          label={t('legs.remove', { symbol })}
          style={styles.remove}
          onPress={onRemove}
        />
      </Row>
      {instrument && <GearingWarning instrument={instrument} />}
      <FieldError>{instrument?.state === 'delisted' ? t('legs.delisted') : error}</FieldError>
    </Stack>
  );
}

/** The instruments of a plan or basket, with their percentages and a running total. */
export function LegsEditor({ account, form, field }) {
  const { t } = useTranslation('plans');
  const [isPicking, setIsPicking] = useState(false);
  const { legs } = form.values;
  const shares = sharesOf(legs, field);
  const context = account.crypto_enabled ? 'coins' : undefined;
  const isWhole = sum(shares).eq(100);

  const evenly = some =>
    evenPercentages(some.length).map((share, index) => ({ ...some[index], [field]: share.toFixed() }));
  // Until someone has chosen their own percentages, adding or removing a leg keeps the split even.
  const isEven = legs.length === 0 || evenPercentages(legs.length).every((share, index) => share.eq(shares[index]));
  const setLegs = next => form.setFieldValue('legs', isEven && next.length > 0 ? evenly(next) : next);

  const total = legs.length > 0 && (
    <Row gap={space.xs} role="status">
      {isWhole && <Icon name="check-circle" size={15} tone="gain" />}
      <Text variant="small" weight="semibold" tone={isWhole ? 'gain' : 'danger'} numeric>
        {t('legs.total', { total: formatShare(sum(shares)) })}
      </Text>
    </Row>
  );

  return (
    <Section title={t('legs.title')} trailing={total} gap={space.md}>
      <AllocationBar total={100} legend={false} parts={shares.map(value => ({ value }))} />
      {legs.length === 0 && <Text tone="muted">{t('legs.intro', { most: MAX_LEGS, context })}</Text>}
      {legs.map((leg, index) => (
        <LegRow
          key={leg.symbol}
          symbol={leg.symbol}
          input={fieldProps(form, `legs.${index}.${field}`)}
          onRemove={() => setLegs(legs.filter(other => other !== leg))}
        />
      ))}
      <Row wrap>
        <Button
          title={legs.length < MAX_LEGS ? t('legs.add', { context }) : t('legs.full', { most: MAX_LEGS })}
          icon="plus"
          variant="secondary"
          size="medium"
          disabled={legs.length >= MAX_LEGS}
          onPress={() => setIsPicking(true)}
        />
        {legs.length > 1 && (
          <Button
            title={t('legs.even')}
            variant="outline"
            size="medium"
            onPress={() => form.setFieldValue('legs', evenly(legs))}
          />
        )}
      </Row>
      <Slot name="legs.notices" legs={legs} />
      <InstrumentPicker
        visible={isPicking}
        title={t('legs.add', { context })}
        classes={investableClasses(account)}
        exclude={legs.map(leg => leg.symbol)}
        onPick={({ symbol }) => setLegs([...legs, { symbol, [field]: '' }])}
        onClose={() => setIsPicking(false)}
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  share: { width: 100 },
  remove: { marginLeft: -space.sm, marginRight: -space.md },
});
