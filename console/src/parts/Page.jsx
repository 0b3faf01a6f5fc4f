import { createContext, useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocation } from 'wouter';
import { Button, Row, Screen, space, Tabs, useIsDesktop } from '../kit';

/** The feature whose page is showing. */
export const FeatureContext = createContext(null);

/** Every feature, in the rail's order. */
export const FeaturesContext = createContext([]);

/** Gives `open(path)`, for a path under /console. */
export const useOpen = () => useLocation()[1];

export function OpenButton({ path, ...button }) {
  const open = useOpen();
  return <Button size="small" variant="outline" {...button} onPress={() => open(path)} />;
}

/** A console page: its feature's title and tabs, unless it is given a `title` of its own. */
export function Page({ title, actions, header, ...screen }) {
  const { t } = useTranslation();
  const feature = useContext(FeatureContext);
  const [location, open] = useLocation();
  const isDesktop = useIsDesktop();
  const tabs = feature.pages.filter(page => page.tab).map(page => ({ value: page.path, label: t(page.tab) }));
  return (
    <Screen
      width="full"
      title={title ?? t(feature.title)}
      subtitleLines={4}
      actions={isDesktop && <Row style={{ paddingRight: 10 }}>{actions}</Row>}
      header={
        <>
          {tabs.some(tab => tab.value === location) && (
            <Tabs label={t(feature.title)} options={tabs} value={location} onChange={path => open(path)} />
          )}
          {!isDesktop && Boolean(actions) && (
            <Row wrap padded style={{ paddingVertical: space.sm }}>
              {actions}
            </Row>
          )}
          {header}
        </>
      }
      {...screen}
    />
  );
}
