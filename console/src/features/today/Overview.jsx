import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { ListSkeleton, NO_FIGURE, Panel, QueryView, Row, Section, space, Stack, Text } from '../../kit';
import { useData, useOpen } from '../../parts';
import { FeatureContext, FeaturesContext } from '../../parts/Page';
import { MOST_COUNTED, useQueues } from '../../parts/queues';
import { LinkState } from '../../parts/LinkState';

const TILE = {
  flexGrow: 1,
  flexBasis: '40%',
  maxWidth: '50%',
  minHeight: 44,
  paddingVertical: space.xs,
  justifyContent: 'center',
};

function Tile({ title, hint, path, children }) {
  const open = useOpen();
  return (
    <Panel role="link" style={TILE} onPress={() => open(path)}>
      <Row>
        <Stack grow gap={0}>
          <Text variant="label" weight="medium">
            {title}
          </Text>
          {Boolean(hint) && (
            <Text variant="caption" tone="muted">
              {hint}
            </Text>
          )}
        </Stack>
        {children}
      </Row>
    </Panel>
  );
}

const Tiles = props => <Row wrap gap={space.xs} align="stretch" {...props} />;

export function Queues() {
  const { t } = useTranslation();
  const today = useContext(FeatureContext);
  const queues = useQueues(useContext(FeaturesContext).filter(feature => feature !== today));
  return (
    <Section title={t('today:waiting')}>
      <Tiles>
        {queues.map(({ path, tab, feature, count }) => {
          const title = t(tab ?? feature.title);
          const figure = count > MOST_COUNTED ? `${MOST_COUNTED}+` : (count ?? NO_FIGURE);
          return (
            <Tile key={path} title={title} hint={tab && t(feature.title)} path={path}>
              <Text variant="heading" tone={count > 0 ? 'gold' : 'muted'} weight={count > 0 ? 'semibold' : 'regular'}>
                {figure}
              </Text>
            </Tile>
          );
        })}
      </Tiles>
    </Section>
  );
}

export function Links() {
  const { t } = useTranslation('links');
  const query = useData('/console/links');
  return (
    <Section title={t('title')}>
      <QueryView
        query={query}
        skeleton={<ListSkeleton avatar={false} />}
        empty={<Text tone="muted">{t('empty')}</Text>}
      >
        {({ items }) => (
          <Tiles>
            {items.map(({ name, state }) => (
              <Tile key={name} title={t(`names.${name}`)} path="/links">
                <LinkState state={state} />
              </Tile>
            ))}
          </Tiles>
        )}
      </QueryView>
    </Section>
  );
}
