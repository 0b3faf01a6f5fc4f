import { useTranslation } from 'react-i18next';
import { Panel, ValueRow } from '../../shared';
import { useAccountOf } from '../accounts';
import { useMembers } from './queries';

/** Names the person behind an order, a plan or a transfer, wherever it could have been someone else. */
export function WhoDidIt({ order, stop, plan, debit, transfer, move }) {
  const { t } = useTranslation('members');
  const record = order ?? stop ?? plan ?? debit ?? transfer ?? move;
  const { approved_by: userId } = record;
  const account = useAccountOf(record);
  const isOfInterest = Boolean(userId && account.entity_name && (account.is_shared || userId !== account.user_id));
  const members = useMembers(account, { enabled: isOfInterest }).data?.items;
  if (!isOfInterest || !members) return null;
  const name = members.find(member => member.user_id === userId)?.name ?? t('formerMember');
  return (
    <Panel>
      <ValueRow label={t(transfer || move ? 'askedBy' : 'approvedBy')} value={name} />
    </Panel>
  );
}
