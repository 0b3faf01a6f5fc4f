import { useTranslation } from 'react-i18next';
import { openPath, pathTo, Slot } from '../../navigation';
import { AdviceNotice, EmptyState, QueryView, ScrollBody, Section } from '../../shared';
import { usePositions } from '../accounts';
import { groupsOf } from './groups';
import { PositionList } from './PositionList';
import { GroupValue, Summary } from './Summary';

export function Positions({ account }) {
  const { t } = useTranslation('portfolio');
  const query = usePositions(account.id);
  return (
    <ScrollBody onRefresh={query.refetch} gap={20}>
      <QueryView query={query}>
        {({ items }) => (
          <>
            <Summary account={account} />
            {items.length === 0 && (
              <EmptyState
                icon="briefcase-outline"
                title={t('empty.title')}
                message={t('empty.message')}
                action={{ title: t('empty.action'), onPress: () => openPath(pathTo.markets()) }}
              />
            )}
            {groupsOf(items).map(group => (
              <Section
                key={group.key}
                title={t(`groups.${group.key}`)}
                trailing={<GroupValue account={account} group={group} />}
                gap={0}
              >
                <PositionList label={t(`groups.${group.key}`)} positions={group.members} />
              </Section>
            ))}
            <Slot name="portfolio.sections" account={account} positions={items} />
            <AdviceNotice />
          </>
        )}
      </QueryView>
    </ScrollBody>
  );
}
