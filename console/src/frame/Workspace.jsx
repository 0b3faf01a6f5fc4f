import { useQueries } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { matchRoute, Redirect, Route, useLocation, useRouter } from 'wouter';
import { FEATURES } from '../features';
import { Rail, RailItem, Row, Stack } from '../kit';
import { ActionHost } from '../parts/ActionDialog';
import { FeatureContext, useOpen } from '../parts/Page';
import { dataQuery } from '../services/queries';
import { ProfilePage } from './ProfilePage';

const SECTIONS = Object.entries(FEATURES).map(([name, feature]) => ({ name, ...feature }));
const PROFILE = {
  icon: 'account-circle-outline',
  title: 'profile.rail',
  pages: [{ path: '/profile', component: ProfilePage }],
};
const PAGES = [...SECTIONS, PROFILE].flatMap(feature => feature.pages.map(page => ({ ...page, feature })));

// The rail's badge stops at "99+".
const COUNTED = { limit: 100 };
const RECOUNT = { refetchInterval: 60_000 };

function SectionLink({ feature, selected }) {
  const { t } = useTranslation();
  const open = useOpen();
  const count = useQueries({
    queries: (feature.waiting ?? []).map(path => dataQuery(path, COUNTED, RECOUNT)),
    combine: lists => lists.reduce((total, list) => total + (list.data?.items.length ?? 0), 0),
  });
  return (
    <RailItem
      icon={feature.icon}
      title={t(feature.title)}
      count={count}
      selected={selected}
      onPress={() => open(feature.pages[0].path)}
    />
  );
}

export function Workspace() {
  const { t } = useTranslation();
  const { parser } = useRouter();
  const [location] = useLocation();
  const page = PAGES.find(({ path }) => matchRoute(parser, path, location)[0]);
  useEffect(() => {
    if (page) document.title = t('pageTitle', { title: t(page.tab ?? page.feature.title) });
  }, [page, t]);
  if (!page) return <Redirect to={PAGES[0].path} replace />;

  const linkTo = feature => <SectionLink key={feature.title} feature={feature} selected={feature === page.feature} />;
  return (
    <Row grow gap={0} align="stretch">
      <Rail label={t('sections')} footer={linkTo(PROFILE)}>
        {SECTIONS.map(linkTo)}
      </Rail>
      <Stack key={location} role="main" grow>
        <FeatureContext value={page.feature}>
          <ActionHost>
            <Route path={page.path} component={page.component} />
          </ActionHost>
        </FeatureContext>
      </Stack>
    </Row>
  );
}
