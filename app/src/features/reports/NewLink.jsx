import { LINK_DAYS, reportLinkSchema, reportLinkSubject } from '@brolga/core/reports/inputs';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOffline } from '../../hooks';
import { copyText } from '../../services/device/clipboard';
import { Banner, Button, fieldProps, Panel, Row, Segmented, showToast, Stack, Text, TextField } from '../../shared';
import { space } from '../../theme';
import { useApproval } from '../approval';
import { useRequestForm } from '../auth';
import { createLink } from './queries';

function LinkForm({ account, onMade }) {
  const { t } = useTranslation('reports', { keyPrefix: 'links' });
  const isOffline = useIsOffline();
  const approve = useApproval();
  const form = useRequestForm({
    initialValues: { label: '', days: LINK_DAYS[1] },
    rules: reportLinkSchema.shape,
    send: fields =>
      approve({
        subject: reportLinkSubject(account.id, fields),
        title: t('approve', { label: fields.label }),
        send: approval => createLink(account, { ...fields, approval }),
      }).then(onMade),
  });
  return (
    <Stack gap={space.lg}>
      <TextField
        label={t('label')}
        placeholder={t('placeholder')}
        {...fieldProps(form, 'label')}
        onSubmit={form.submitForm}
      />
      <Segmented
        label={t('lasts')}
        options={LINK_DAYS.map(days => ({ value: days, label: t('days', { days }) }))}
        {...fieldProps(form, 'days')}
      />
      {Boolean(form.status) && <Banner tone="error" message={form.status} />}
      <Button
        title={t('create')}
        icon="link-variant"
        disabled={isOffline}
        loading={form.isSubmitting}
        onPress={form.submitForm}
      />
    </Stack>
  );
}

/** The form, then the new link's address until it is put away or `links` shows that it has stopped working. */
export function NewLink({ account, links = [] }) {
  const { t } = useTranslation('reports', { keyPrefix: 'links' });
  const [link, setLink] = useState(null);
  const hasEnded = links.some(({ id, state }) => id === link?.id && state !== 'active');
  if (!link || hasEnded) return <LinkForm account={account} onMade={setLink} />;

  const copy = () =>
    copyText(link.url)
      .then(
        () => t('copied'),
        error => error.message,
      )
      .then(showToast);
  return (
    <Panel gradient title={t('ready', { label: link.label })} gap={space.md}>
      <Text variant="label" selectable>
        {link.url}
      </Text>
      <Text variant="small" tone="muted">
        {t('onlyOnce')}
      </Text>
      <Row>
        <Button title={t('done')} size="medium" variant="secondary" grow onPress={() => setLink(null)} />
        <Button title={t('copy')} size="medium" icon="content-copy" grow onPress={copy} />
      </Row>
    </Panel>
  );
}
