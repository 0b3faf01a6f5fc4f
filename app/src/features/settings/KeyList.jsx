import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useIsOffline } from '../../hooks';
import { Banner, Button, formatDay, ListRow, Section, showToast, Text, useConfirmDestructive } from '../../shared';
import { enrol, enrolTitle } from '../approval';
import { useHoldsKey, useKeyKind, useRevokeKey } from './queries';

const ICONS = { device_key: 'fingerprint', passkey: 'key-outline' };

function KeyRow({ id, name, method, created_at }) {
  const { t } = useTranslation('settings');
  const confirm = useConfirmDestructive();
  const revoke = useRevokeKey(id);

  async function remove() {
    if (await confirm(t('keys.removeTitle', { name }), t('keys.removeMessage'), t('keys.remove'))) revoke.mutate();
  }

  return (
    <ListRow
      padded={false}
      icon={ICONS[method]}
      title={name}
      subtitle={t(`keys.${method}`, { date: formatDay(created_at) })}
      action={
        <Button
          title={t('keys.remove')}
          label={t('keys.removeNamed', { name })}
          variant="danger"
          size="small"
          disabled={useIsOffline()}
          loading={revoke.isPending}
          onPress={remove}
        />
      }
    />
  );
}

export function KeyList({ keys }) {
  const { t } = useTranslation('settings');
  const kind = useKeyKind();
  const holdsKey = useHoldsKey(keys);
  const isOffline = useIsOffline();
  const add = useMutation({ mutationFn: () => enrol(kind), onSuccess: key => key && showToast(t('keys.added')) });
  return (
    <Section title={t('keys.title')}>
      <Text variant="label" tone="muted">
        {t('keys.about')} {kind === null && t('keys.unavailable')}
      </Text>
      {keys.map(key => (
        <KeyRow key={key.id} {...key} />
      ))}
      {add.isError && <Banner tone="error" message={add.error.message} />}
      {kind && holdsKey === false && (
        <Button
          title={enrolTitle(kind)}
          icon="plus"
          variant="secondary"
          size="medium"
          disabled={isOffline}
          onPress={add.mutate}
        />
      )}
    </Section>
  );
}
