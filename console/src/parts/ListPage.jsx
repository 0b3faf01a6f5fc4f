import { useContext, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSearchParams } from 'wouter';
import {
  Chips,
  EmptyState,
  ListSkeleton,
  Row,
  SearchField,
  space,
  Stack,
  Table,
  useIsDesktop,
  useSettled,
} from '../kit';
import { useList } from '../services/queries';
import { FeatureContext, Page, useOpen } from './Page';
import { titled } from './tables';

/**
 * A page that is one endless table over a list route. `filter` is `{ name, options }`, shown as chips and kept in the
 * URL; `columns` and `empty` may be functions of its value. `search` is a placeholder, and sends what is typed as `q`.
 * Columns take their titles from the feature's strings. Pressing a row opens its `rowPath(row)`, if any, or calls `onRowPress`.
 */
export function ListPage({
  path,
  params,
  filter,
  search,
  columns,
  empty,
  rowPath,
  onRowPress,
  keyOf,
  label,
  children,
  ...page
}) {
  const { t } = useTranslation();
  const { t: inFeature } = useTranslation(useContext(FeatureContext).name);
  const open = useOpen();
  const isDesktop = useIsDesktop();
  const [inUrl, setInUrl] = useSearchParams();
  // Typing stays out of the URL, since it is often a customer's name.
  const [typed, setTyped] = useState(inUrl.get('q') ?? '');
  const q = useSettled(typed.trim()) || undefined;
  const chosen =
    filter && (filter.options.find(({ value }) => value === inUrl.get(filter.name)) ?? filter.options[0]).value;
  const query = useList(path, { ...params, q, ...(filter && { [filter.name]: chosen }) });
  const forChoice = given => (typeof given === 'function' ? given(chosen) : given);

  return (
    <Page scroll={false} {...page}>
      {Boolean(filter || search) && (
        <Row padded wrap={!isDesktop} style={{ paddingVertical: space.sm }}>
          <Stack grow>
            {filter && (
              <Chips
                wrap
                label={filter.label}
                options={filter.options}
                value={chosen}
                onChange={value => setInUrl({ [filter.name]: value }, { replace: true })}
              />
            )}
          </Stack>
          {search && (
            <SearchField
              placeholder={search}
              value={typed}
              onChange={setTyped}
              style={{ width: isDesktop ? 340 : '100%' }}
            />
          )}
        </Row>
      )}
      {children}
      <Table
        label={label}
        query={query}
        columns={titled(inFeature, forChoice(columns))}
        keyOf={keyOf}
        onRowPress={rowPath ? row => open(rowPath(row)) : onRowPress}
        canPress={rowPath}
        // A keyboard can scroll only what it can focus.
        tabIndex={rowPath || onRowPress ? undefined : 0}
        skeleton={<ListSkeleton avatar={false} />}
        empty={
          q ? (
            <EmptyState icon="magnify" title={t('noMatches.title')} message={t('noMatches.message')} />
          ) : (
            <EmptyState {...forChoice(empty)} />
          )
        }
      />
    </Page>
  );
}
