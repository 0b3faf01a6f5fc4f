import { NETWORKS } from '@brolga/core/moves/networks';
import {
  checkMemo,
  describeAddress,
  walletApproval,
  walletDeclaration,
  walletSchema,
} from '@brolga/core/moves/wallets';
import { Refusal } from '@brolga/core/refusal';
import { checkCanTransfer } from '@brolga/core/transfers/requests';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useLeaveGuard } from '../../../hooks';
import { goBack } from '../../../navigation';
import { Banner, Checkbox, fieldProps, Screen, Segmented, SelectField, showToast, TextField } from '../../../shared';
import { useApproval } from '../../approval';
import { SubmitFooter, useMoneyForm, WithRealAccount } from '../../cash';
import { addWallet, checkAddress } from '../queries';

const AS_TYPED = { autoCapitalize: 'none', autoCorrect: false, autoComplete: 'off' };
const NETWORK_OPTIONS = Object.entries(NETWORKS).map(([value, { name }]) => ({ value, label: name }));

/** Leaves out whatever was typed in a field that is no longer shown. */
function walletFrom({ keys, exchange, memo, has_no_memo: hasNone, ...wallet }) {
  const isExchange = keys === 'exchange';
  const given = NETWORKS[wallet.network]?.memo && memo.trim();
  return { ...wallet, exchange: isExchange ? exchange : null, memo: given || null, has_no_memo: isExchange && hasNone };
}

function MemoFields({ form }) {
  const { t } = useTranslation('moves', { keyPrefix: 'coins.form' });
  const { network, keys, memo } = form.values;
  const rule = NETWORKS[network]?.memo;
  if (!rule) return null;
  const isExchange = keys === 'exchange';
  return (
    <>
      <TextField
        label={isExchange ? rule.name : t('optional', { name: rule.name })}
        inputMode={rule.isNumber ? 'numeric' : 'text'}
        {...AS_TYPED}
        {...fieldProps(form, 'memo')}
      />
      {isExchange && !memo && (
        <Checkbox label={t('noMemo', { name: rule.name.toLowerCase() })} {...fieldProps(form, 'has_no_memo')} />
      )}
    </>
  );
}

function AddAddress({ account, network }) {
  const { t } = useTranslation('moves', { keyPrefix: 'coins' });
  const approve = useApproval();
  // Only the server can check an address. Its refusal stays beside the field until that or the network changes.
  const refused = useRef(new Map());
  const form = useMoneyForm({
    initialValues: {
      network,
      address: '',
      memo: '',
      keys: 'own',
      exchange: '',
      has_no_memo: false,
      label: '',
      is_own: false,
    },
    schema: walletSchema,
    numbers: () => ({}),
    prepare: walletFrom,
    check(wallet) {
      checkMemo(wallet);
      const message = refused.current.get(describeAddress(wallet));
      if (message) throw new Refusal('invalid_address', message, { field: 'address' });
    },
    async send(wallet) {
      try {
        await checkAddress({ network: wallet.network, address: wallet.address });
      } catch (failure) {
        if (failure.code !== 'invalid_address') throw failure;
        refused.current.set(describeAddress(wallet), failure.message);
        form.setFieldError('address', failure.message);
        return;
      }
      const added = await approve({
        subject: walletApproval(account.id, wallet),
        title: t('form.approve'),
        message: describeAddress(wallet),
        send: approval => addWallet(account, { ...wallet, approval }),
      });
      if (!added) return;
      showToast(t('form.added'));
      allowLeaving();
      goBack();
    },
  });
  const allowLeaving = useLeaveGuard(form.dirty);
  return (
    <Screen
      title={t('addresses.add')}
      subtitle={account.name}
      width="narrow"
      footer={<SubmitFooter form={form} title={t('form.approve')} icon="fingerprint" />}
    >
      <Banner message={t(account.entity_name ? 'form.entityWait' : 'form.wait')} />
      <Segmented
        label={t('form.keys')}
        options={['own', 'exchange'].map(value => ({ value, label: t(`form.${value}`) }))}
        {...fieldProps(form, 'keys')}
      />
      {form.values.keys === 'exchange' && (
        <TextField label={t('form.exchangeName')} autoCapitalize="words" {...fieldProps(form, 'exchange')} />
      )}
      <SelectField label={t('form.network')} options={NETWORK_OPTIONS} {...fieldProps(form, 'network')} />
      <TextField
        label={t('form.address')}
        hint={t('form.addressHint')}
        {...AS_TYPED}
        {...fieldProps(form, 'address')}
      />
      <MemoFields form={form} />
      <TextField label={t('form.label')} hint={t('form.labelHint')} {...fieldProps(form, 'label')} />
      <Checkbox label={walletDeclaration(account)} {...fieldProps(form, 'is_own')} />
    </Screen>
  );
}

export function AddAddressScreen({ route }) {
  const { t } = useTranslation('moves');
  const network = NETWORK_OPTIONS.find(({ value }) => value === route.params?.network)?.value ?? '';
  return (
    <WithRealAccount title={t('coins.addresses.add')} action="move" check={checkCanTransfer}>
      {account => <AddAddress account={account} network={network} />}
    </WithRealAccount>
  );
}
