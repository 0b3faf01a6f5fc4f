import { useTranslation } from 'react-i18next';
import { Badge } from '../../shared';

export function RoleBadge({ of: { role } }) {
  const { t } = useTranslation('members');
  return <Badge title={t(`roles.${role}`)} tone={role === 'admin' ? 'gold' : 'neutral'} />;
}
