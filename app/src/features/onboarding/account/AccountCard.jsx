import { useTranslation } from 'react-i18next';
import { openPath, pathTo } from '../../../navigation';
import { Badge, IconCircle, ListRow, Panel } from '../../../shared';
import { KIND_ICONS } from '../kindIcons';

const STATE_TONES = { active: 'gain', pending_review: 'gold', restricted: 'loss', closed: 'neutral' };

export function StateBadge({ account: { state } }) {
  const { t } = useTranslation('onboarding');
  return (
    <Badge title={t(state === 'active' ? 'statuses.approved' : `accounts:states.${state}`)} tone={STATE_TONES[state]} />
  );
}

export function AccountCard({ account }) {
  const { t } = useTranslation('onboarding');
  const kindName = t(`names.${account.type}`);
  const name = account.entity_name || account.role !== 'admin' ? account.name : null;
  return (
    <Panel role="group" aria-label={name ?? kindName} style={{ paddingVertical: 2 }}>
      <ListRow
        padded={false}
        leading={<IconCircle icon={KIND_ICONS[account.type]} fill="page" />}
        title={name ?? kindName}
        subtitle={name && kindName}
        status={<StateBadge account={account} />}
        chevron
        onPress={() => openPath(pathTo.accountDetails(account.id))}
      />
    </Panel>
  );
}
