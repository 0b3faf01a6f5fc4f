import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { matchRoute, Redirect, Route, useLocation, useRouter } from 'wouter';
import { FEATURES } from '../features';
import { Stack, useArrivalFocus, useIsDesktop } from '../kit';
import { ActionHost } from '../parts/ActionDialog';
import { FeatureContext, FeaturesContext } from '../parts/Page';
import { ProfilePage } from './ProfilePage';
import { SectionMenu, SectionRail } from './Sections';

const SECTIONS = Object.entries(FEATURES).map(([name, feature]) => ({ name, ...feature }));
const PROFILE = {
  icon: 'account-circle-outline',
  title: 'profile.rail',
  pages: [{ path: '/profile', component: ProfilePage }],
};
const PAGES = [...SECTIONS, PROFILE].flatMap(feature => feature.pages.map(page => ({ ...page, feature })));

function Main({ children }) {
  return (
    <Stack role="main" grow style={{ outlineWidth: 0, outlineStyle: 'solid' }} {...useArrivalFocus(true)}>
      {children}
    </Stack>
  );
}

export function Workspace() {
  const { t } = useTranslation();
  const { parser } = useRouter();
  const [location] = useLocation();
  const isDesktop = useIsDesktop();
  const page = PAGES.find(({ path }) => matchRoute(parser, path, location)[0]);
  useEffect(() => {
    if (page) document.title = t('pageTitle', { title: t(page.tab ?? page.feature.title) });
  }, [page, t]);
  if (!page) return <Redirect to={PAGES[0].path} replace />;

  const Sections = isDesktop ? SectionRail : SectionMenu;
  return (
    <Stack grow gap={0} style={isDesktop && { flexDirection: 'row' }}>
      <Sections sections={SECTIONS} profile={PROFILE} current={page.feature} />
      <Main key={location}>
        <FeaturesContext value={SECTIONS}>
          <FeatureContext value={page.feature}>
            <ActionHost>
              <Route path={page.path} component={page.component} />
            </ActionHost>
          </FeatureContext>
        </FeaturesContext>
      </Main>
    </Stack>
  );
}
