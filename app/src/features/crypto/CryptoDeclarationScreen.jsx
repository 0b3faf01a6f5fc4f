import { formatDate } from '@brolga/core/calendar/dates';
import { DECLARATIONS } from '@brolga/core/crypto/declarations';
import { limitSchema } from '@brolga/core/crypto/strategyLimit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { goBack } from '../../navigation';
import {
  Banner,
  Button,
  Checkbox,
  EmptyState,
  fieldProps,
  Icon,
  NumberField,
  PageSkeleton,
  Panel,
  QueryView,
  Row,
  ScrollBody,
  Section,
  showToast,
  Text,
} from '../../shared';
import { space } from '../../theme';
import { AccountScreen, can } from '../accounts';
import { useRequestForm } from '../auth';
import { DisclosureGate } from '../disclosures';
import { optionalNumber } from '../reports';
import { ProviderBanner, RiskBanner } from './notices';
import { enableCrypto, useAccountCrypto } from './queries';

function DeclarationForm({ account, crypto }) {
  const { t } = useTranslation('crypto');
  const statements = DECLARATIONS[account.type];
  const declared = Object.keys(statements);
  const forEach = value => Object.fromEntries(declared.map(name => [name, value]));
  const form = useRequestForm({
    initialValues: { ...forEach(false), limit: crypto.strategy_limit_pct ?? '' },
    rules: { ...forEach(z.literal(true, t('declaration.needed'))), limit: optionalNumber(limitSchema, '%') },
    async send({ limit }) {
      await enableCrypto(account, { declared, strategy_limit_pct: limit });
      showToast(t(crypto.enabled ? 'declaration.renewed' : 'declaration.turnedOn', { name: account.name }));
      goBack();
    },
  });

  return (
    <ScrollBody>
      <Section title={t(`declaration.as.${account.type}`, { name: account.name })}>
        <Panel gap={0}>
          {declared.map(name => (
            <Checkbox key={name} label={statements[name]} {...fieldProps(form, name)} />
          ))}
        </Panel>
        <Text variant="small" tone="muted">
          {t('declaration.kept')}
        </Text>
      </Section>
      <NumberField
        label={t('limit.optional')}
        hint={t('limit.about')}
        suffix="%"
        {...fieldProps(form, 'limit')}
        onSubmit={form.submitForm}
      />
      {Boolean(form.status) && <Banner tone="error" message={form.status} />}
      <Button
        title={t(crypto.enabled ? 'declaration.renew' : 'declaration.submit')}
        loading={form.isSubmitting}
        onPress={form.submitForm}
      />
      <ProviderBanner />
      <RiskBanner />
    </ScrollBody>
  );
}

function MadeDeclaration({ declaration, onRenew }) {
  const { t } = useTranslation('crypto', { keyPrefix: 'declaration' });
  return (
    <ScrollBody>
      <Panel title={t('madeOn', { date: formatDate(declaration.date) })} gap={space.md}>
        {declaration.statements.map(statement => (
          <Row key={statement} align="flex-start">
            <Icon name="check-circle-outline" tone="gain" />
            <Text grow>{statement}</Text>
          </Row>
        ))}
      </Panel>
      {onRenew && (
        <>
          <Text tone="muted">{t('renewHint')}</Text>
          <Button title={t('renew')} variant="secondary" onPress={onRenew} />
        </>
      )}
    </ScrollBody>
  );
}

function FormOrRecord({ account, crypto }) {
  const { t } = useTranslation('accounts');
  const [isDeclaring, setIsDeclaring] = useState(!crypto.declaration);
  const canDeclare = can(account, 'manage');
  if (isDeclaring && !canDeclare)
    return <EmptyState icon="lock-outline" title={t('notPermitted.manage', { name: account.name })} />;
  if (isDeclaring) return <DeclarationForm account={account} crypto={crypto} />;
  return <MadeDeclaration declaration={crypto.declaration} onRenew={canDeclare && (() => setIsDeclaring(true))} />;
}

function Declaration({ account }) {
  const query = useAccountCrypto(account);
  const record = (
    <QueryView query={query} skeleton={<PageSkeleton padded />}>
      {crypto => <FormOrRecord account={account} crypto={crypto} />}
    </QueryView>
  );
  if (!can(account, 'trade')) return record;
  return (
    // An account that already has crypto on came here only to read a new version of the warning.
    <DisclosureGate kind="crypto" onAccepted={account.crypto_enabled ? goBack : undefined}>
      {record}
    </DisclosureGate>
  );
}

export function CryptoDeclarationScreen() {
  const { t } = useTranslation('crypto');
  return (
    <AccountScreen title={t('declaration.screen')} width="narrow">
      {account => <Declaration account={account} />}
    </AccountScreen>
  );
}
