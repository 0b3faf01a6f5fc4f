import { checkAccountActive } from '@brolga/core/accounts';
import { invitationApproval, invitationTerms } from '@brolga/core/invitations';
import { rolesOffered } from '@brolga/core/members';
import { useTranslation } from 'react-i18next';
import { useLeaveGuard } from '../../hooks';
import { goBack } from '../../navigation';
import { Banner, fieldProps, RadioGroup, Screen, showToast, TextField } from '../../shared';
import { useApproval } from '../approval';
import { useRequestForm } from '../auth';
import { SubmitFooter, WithRealAccount } from '../cash';
import { invite, useMembers } from './queries';

const ROLE_ICONS = { view: 'eye-outline', trade: 'swap-horizontal', admin: 'shield-account-outline' };

function InviteForm({ account }) {
  const { t } = useTranslation('members');
  const approve = useApproval();
  const officers = useMembers(account).data?.officers;
  const form = useRequestForm({
    initialValues: { email: '', role: 'view' },
    rules: invitationTerms.shape,
    async send(terms) {
      const sent = await approve({
        subject: invitationApproval(account.id, terms),
        title: t('invite.approve', terms),
        message: t(`can.${terms.role}`),
        send: approval => invite(account, { ...terms, approval }),
      });
      if (!sent) return;
      showToast(t('invite.sent', terms));
      allowLeaving();
      goBack();
    },
  });
  const allowLeaving = useLeaveGuard(Boolean(form.values.email));

  const roles = rolesOffered(account).map(value => {
    const disabled = value === 'admin' && officers?.length === 0;
    const hint = t(disabled ? 'invite.noOfficers' : `can.${value}`);
    return { value, disabled, hint, icon: ROLE_ICONS[value], label: t(`roles.${value}`) };
  });
  const isAdmin = form.values.role === 'admin';
  const email = fieldProps(form, 'email');
  return (
    <Screen
      title={t('invite.title')}
      subtitle={account.name}
      width="narrow"
      footer={<SubmitFooter form={form} title={t('invite.send')} icon="fingerprint" />}
    >
      <RadioGroup label={t('invite.role')} options={roles} {...fieldProps(form, 'role')} />
      {isAdmin && officers && (
        <RadioGroup
          label={t('invite.officer')}
          options={officers.map(officer => ({ value: officer.email, label: officer.legal_name }))}
          value={email.value}
          onChange={email.onChange}
        />
      )}
      <TextField
        label={t('invite.email')}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="off"
        {...email}
        onSubmit={form.submitForm}
      />
      {isAdmin && <Banner message={t('invite.twoAdmins')} />}
    </Screen>
  );
}

export function InviteScreen() {
  const { t } = useTranslation('members');
  return (
    <WithRealAccount title={t('invite.title')} action="manage" check={checkAccountActive}>
      {account => <InviteForm account={account} />}
    </WithRealAccount>
  );
}
