import { checkIsEntity, heldElsewhereSchema, MOST_COINS, MOST_EVIDENCE } from '@brolga/core/crypto/heldElsewhere';
import { tickerOf } from '@brolga/core/instruments/symbols';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLeaveGuard } from '../../hooks';
import { goBack } from '../../navigation';
import { pickDocument } from '../../services/device/filePicker';
import {
  Button,
  DateField,
  FieldFrame,
  fieldProps,
  IconButton,
  ListRow,
  NumberField,
  Panel,
  Screen,
  Section,
  showToast,
  Text,
  TextField,
} from '../../shared';
import { space } from '../../theme';
import { SubmitFooter, useMoneyForm, WhenLoaded, WithRealAccount } from '../cash';
import { InstrumentPicker, useToday } from '../instrument';
import { declareElsewhere, uploadEvidence, useHeldElsewhere } from './queries';

const NOTHING = { coins: [], other_assets_aud: '', evidence: [] };
const ADDING = { icon: 'plus', variant: 'outline', size: 'medium' };

function Coins({ form }) {
  const { t } = useTranslation('crypto', { keyPrefix: 'elsewhere' });
  const [isPicking, setIsPicking] = useState(false);
  const { value: coins, onChange } = fieldProps(form, 'coins');
  return (
    <Section title={t('coins')} gap={space.md}>
      {coins.map((coin, index) => {
        const name = tickerOf(coin.symbol);
        const remove = () => onChange(coins.filter(other => other !== coin));
        return (
          <Panel
            key={index}
            role="group"
            aria-label={name}
            title={name}
            trailing={
              <IconButton icon="close" label={t('remove', { name })} onPress={remove} style={{ margin: -space.md }} />
            }
          >
            <NumberField label={t('qty')} suffix={name} {...fieldProps(form, `coins.${index}.qty`)} />
            <TextField label={t('place')} hint={t('placeHint')} {...fieldProps(form, `coins.${index}.place`)} />
          </Panel>
        );
      })}
      {coins.length < MOST_COINS && <Button title={t('addCoin')} {...ADDING} onPress={() => setIsPicking(true)} />}
      <InstrumentPicker
        visible={isPicking}
        title={t('addCoin')}
        classes={['crypto']}
        onPick={({ symbol }) => onChange([...coins, { symbol, qty: '', place: '' }])}
        onClose={() => setIsPicking(false)}
      />
    </Section>
  );
}

function Evidence({ form, attaching }) {
  const { t } = useTranslation('crypto', { keyPrefix: 'elsewhere' });
  const { value: files, onChange } = fieldProps(form, 'evidence');
  return (
    <Section title={t('evidence.title')} gap={space.md}>
      <Text variant="label" tone="muted">
        {t('evidence.about')}
      </Text>
      {files.map(({ id, name }) => (
        <ListRow
          key={id}
          clip
          padded={false}
          icon="file-check-outline"
          title={name}
          action={
            <IconButton
              icon="trash-can-outline"
              label={t('remove', { name })}
              onPress={() => onChange(files.filter(file => file.id !== id))}
            />
          }
        />
      ))}
      <FieldFrame error={attaching.error?.message}>
        {files.length < MOST_EVIDENCE && (
          <Button
            title={t('evidence.add')}
            {...ADDING}
            loading={attaching.isPending}
            onPress={() => attaching.mutate()}
          />
        )}
      </FieldFrame>
    </Section>
  );
}

function DeclarationForm({ account, latest = NOTHING }) {
  const { t } = useTranslation('crypto', { keyPrefix: 'elsewhere' });
  const today = useToday();
  const form = useMoneyForm({
    // Files prove the figures of their own date.
    initialValues: { ...latest, as_at: today, evidence: latest.as_at === today ? latest.evidence : [] },
    schema: heldElsewhereSchema,
    numbers: ({ coins }) =>
      Object.fromEntries([['other_assets_aud', 'AUD'], ...coins.map((coin, index) => [`coins.${index}.qty`])]),
    prepare: values => ({ ...values, evidence: values.evidence.map(file => file.id) }),
    async send(declared) {
      await declareElsewhere(account, declared);
      showToast(t('saved'));
      allowLeaving();
      goBack();
    },
  });
  const allowLeaving = useLeaveGuard(form.dirty);
  const attaching = useMutation({
    async mutationFn() {
      const file = await pickDocument();
      return file && uploadEvidence(account, file).finally(() => file.discard());
    },
    onSuccess: file => file && form.setValues(values => ({ ...values, evidence: [...values.evidence, file] })),
  });
  return (
    <Screen
      title={t('declare')}
      subtitle={account.name}
      width="narrow"
      footer={<SubmitFooter form={form} title={t('save')} disabled={attaching.isPending} />}
    >
      <Text tone="muted">{t('everything')}</Text>
      <DateField label={t('date')} hint={t('dateHint')} max={today} {...fieldProps(form, 'as_at')} />
      <NumberField label={t('other')} hint={t('otherHint')} prefix="AUD" {...fieldProps(form, 'other_assets_aud')} />
      <Coins form={form} />
      <Evidence form={form} attaching={attaching} />
    </Screen>
  );
}

function FormOnceLoaded({ account, title }) {
  return (
    <WhenLoaded title={title} query={useHeldElsewhere(account)}>
      {({ items }) => <DeclarationForm account={account} latest={items[0]} />}
    </WhenLoaded>
  );
}

export function DeclareElsewhereScreen() {
  const title = useTranslation('crypto').t('elsewhere.declare');
  return (
    <WithRealAccount title={title} action="manage" check={checkIsEntity}>
      {account => <FormOnceLoaded account={account} title={title} />}
    </WithRealAccount>
  );
}
