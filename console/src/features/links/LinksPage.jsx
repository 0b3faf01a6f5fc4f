import { useTranslation } from 'react-i18next';
import { EmptyState, PageSkeleton, QueryView, Row, Section, space } from '../../kit';
import { Page, useData } from '../../parts';
import { LinkCard } from './LinkCard';

const REFRESH = { refetchInterval: 2000 };

export function LinksPage() {
  const { t } = useTranslation('links');
  const query = useData('/console/links', undefined, REFRESH);
  return (
    <Page subtitle={t('about')}>
      <QueryView
        query={query}
        skeleton={<PageSkeleton />}
        empty={<EmptyState icon="lan-disconnect" title={t('empty')} />}
      >
        {({ items }) =>
          ['orders', 'feed'].map(kind => (
            <Section key={kind} title={t(`kinds.${kind}`)}>
              <Row wrap gap={space.md} align="stretch">
                {items
                  .filter(link => link.kind === kind)
                  .map(link => (
                    <LinkCard key={link.name} link={link} />
                  ))}
              </Row>
            </Section>
          ))
        }
      </QueryView>
    </Page>
  );
}
