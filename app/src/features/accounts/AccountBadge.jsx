import { useTranslation } from 'react-i18next';
import { Badge } from '../../shared';
import { isPaper } from './queries';

const STATE_TONES = { pending_review: 'gold', restricted: 'loss', closed: 'neutral' };

export function PaperBadge() {
  const { t } = useTranslation('accounts');
  return <Badge title={t('paperMark')} tone="solid" />;
}

/** What sets an account apart: that it is paper, that it is not active, or its kind of entity. */
export function AccountBadge({ account }) {
  const { t } = useTranslation('accounts');
  if (isPaper(account)) return <PaperBadge />;
  if (account.state !== 'active')
    return <Badge title={t(`states.${account.state}`)} tone={STATE_TONES[account.state]} />;
  return account.entity_name ? <Badge title={t(`types.${account.type}`)} /> : null;
}
