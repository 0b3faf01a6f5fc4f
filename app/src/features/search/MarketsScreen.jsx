import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { LazyBoundary, slotEntries } from '../../navigation';
import { ListSkeleton, Screen, SearchField, Tabs } from '../../shared';
import { space } from '../../theme';

const TYPING_PAUSE_MS = 150;

/** The field's text, which reaches the address as `q` after a pause, and follows `q` when a link changes it. */
function useSearchText(search, navigation) {
  const [typed, setTyped] = useState(null);
  useEffect(() => {
    if (typed === null) return;
    if (typed === search) return setTyped(null);
    const timer = setTimeout(() => navigation.setParams({ q: typed || undefined }), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [typed, search, navigation]);
  return [typed ?? search, setTyped];
}

export function MarketsScreen({ route, navigation }) {
  const { t } = useTranslation('search');
  const { tab, q: search = '', focus } = route.params ?? {};
  const [text, setText] = useSearchText(search, navigation);
  const field = useRef(null);

  useEffect(() => {
    if (!focus) return;
    field.current.focus();
    navigation.setParams({ focus: undefined });
  }, [focus, navigation]);

  const tabs = slotEntries('markets.tabs');
  const {
    key,
    filter,
    placeholder = 'placeholder',
    component: Content,
  } = tabs.find(entry => entry.key === tab) ?? tabs[0];
  // A tab's own filters live in the address too, and must not follow the user to the next tab.
  const openTab = next => navigation.replaceParams({ tab: next, q: search || undefined });

  return (
    <Screen
      inTab
      scroll={false}
      width="full"
      header={
        <>
          <SearchField ref={field} value={text} onChange={setText} placeholder={t(placeholder)} style={styles.search} />
          <Tabs
            label={t('classes')}
            options={tabs.map(entry => ({ value: entry.key, label: t(entry.title) }))}
            value={key}
            onChange={openTab}
          />
        </>
      }
    >
      <LazyBoundary fallback={<ListSkeleton />}>
        <Content key={key} search={search} filter={filter} onSearchAll={() => openTab('all')} />
      </LazyBoundary>
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { maxWidth: 640, marginHorizontal: space.gutter, marginTop: space.md, marginBottom: space.xs },
});
