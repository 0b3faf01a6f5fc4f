import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Badge,
  Bleed,
  Button,
  EmptyState,
  EndlessList,
  formatDay,
  formatFullMoment,
  ListRow,
  ListSkeleton,
  QueryView,
  ScrollBody,
  Section,
  Sheet,
  showFailure,
  Text,
  useConfirmDestructive,
} from '../../shared';
import { AccountScreen, can } from '../accounts';
import { NewLink } from './NewLink';
import { revokeLink, useLinks, useLinkUses } from './queries';

function UsesSheet({ link, onClose }) {
  const { t } = useTranslation('reports', { keyPrefix: 'links' });
  const query = useLinkUses(link);
  return (
    <Sheet tall scroll={false} title={t('usesOf', { label: link.label })} onClose={onClose}>
      <EndlessList
        query={query}
        renderItem={use => (
          <ListRow
            title={use.description}
            subtitle={t('usedFrom', { time: formatFullMoment(use.at), address: use.address })}
          />
        )}
        empty={<EmptyState icon="eye-off-outline" title={t('unused')} />}
      />
    </Sheet>
  );
}

function LinkRow({ link, canRevoke, onPress, onRevoked }) {
  const { t } = useTranslation('reports', { keyPrefix: 'links' });
  const confirm = useConfirmDestructive();
  const isActive = link.state === 'active';
  const revoke = useMutation({
    mutationFn: () => revokeLink(link),
    onSuccess: () => onRevoked(),
    onError: showFailure,
  });

  async function askToRevoke() {
    if (await confirm(t('revokeTitle'), t('revokeMessage', { label: link.label }), t('revokeLink'))) revoke.mutate();
  }

  const when = isActive
    ? t('until', { date: formatDay(link.expires_at) })
    : t('made', { date: formatDay(link.created_at) });
  return (
    <ListRow
      title={link.label}
      badge={<Badge title={t(`states.${link.state}`)} tone={isActive ? 'gain' : 'neutral'} />}
      subtitle={`${when} · ${t('used', { count: link.use_count })}`}
      chevron
      onPress={onPress}
      action={
        isActive &&
        canRevoke && (
          <Button title={t('revoke')} size="small" variant="danger" loading={revoke.isPending} onPress={askToRevoke} />
        )
      }
    />
  );
}

function Links({ account }) {
  const { t } = useTranslation('reports', { keyPrefix: 'links' });
  const query = useLinks(account);
  const canManage = can(account, 'manage');
  const [opened, setOpened] = useState(null);
  return (
    <ScrollBody onRefresh={query.refetch}>
      <Text tone="muted">{t('about')}</Text>
      {canManage && <NewLink account={account} links={query.data?.items} />}
      <Section title={t('list')}>
        <QueryView
          query={query}
          skeleton={
            <Bleed>
              <ListSkeleton rows={2} avatar={false} />
            </Bleed>
          }
          empty={<Text tone="muted">{t('empty')}</Text>}
        >
          {({ items }) => (
            <Bleed>
              {items.map(link => (
                <LinkRow
                  key={link.id}
                  link={link}
                  canRevoke={canManage}
                  onPress={() => setOpened(link)}
                  onRevoked={query.refetch}
                />
              ))}
            </Bleed>
          )}
        </QueryView>
      </Section>
      {opened && <UsesSheet link={opened} onClose={() => setOpened(null)} />}
    </ScrollBody>
  );
}

export function ReportLinksScreen() {
  const { t } = useTranslation('reports');
  return (
    <AccountScreen title={t('links.title')} width="narrow">
      {account => <Links account={account} />}
    </AccountScreen>
  );
}
