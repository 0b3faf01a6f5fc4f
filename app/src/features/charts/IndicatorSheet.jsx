import { readSpec, writeSpec } from '@brolga/core/charts/indicatorSpec';
import { INDICATORS } from '@brolga/core/charts/indicatorTable';
import { MAX_INDICATORS } from '@brolga/core/charts/layout';
import { memo, useLayoutEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner, Button, EmptyState, Icon, IconButton, ListRow, Row, SearchField, Sheet, Text } from '../../shared';
import { space } from '../../theme';
import { titleOf } from './canvas/Legend';
import { IndicatorForm } from './IndicatorForm';

function useIndicatorName() {
  const { t } = useTranslation('charts');
  return ({ id, name }) => t(`indicators.names.${id}`, name);
}

function Group({ title, children }) {
  if (children.length === 0) return null;
  return (
    <View>
      <Text heading={3} variant="small" weight="semibold" tone="muted" style={styles.heading}>
        {title}
      </Text>
      {children}
    </View>
  );
}

function ActiveRow({ spec, onEdit, onRemove }) {
  const { t } = useTranslation('charts');
  const nameOf = useIndicatorName();
  const study = readSpec(spec);
  const name = titleOf(study);
  const buttons = (
    <Row gap={0} style={styles.buttons}>
      {study.values.length > 0 && (
        <IconButton icon="tune-variant" size={20} label={t('indicators.edit', { name })} onPress={onEdit} />
      )}
      <IconButton icon="close" size={20} label={t('indicators.remove', { name })} onPress={onRemove} />
    </Row>
  );
  return <ListRow title={name} subtitle={nameOf(study.indicator)} action={buttons} />;
}

const Choice = memo(function Choice({ indicator, disabled, onAdd }) {
  const { t } = useTranslation('charts');
  const name = useIndicatorName()(indicator);
  return (
    <ListRow
      title={name}
      label={t('indicators.add', { name: `${name} ${indicator.id}` })}
      valueHint={indicator.id}
      trailing={<Icon name="plus" />}
      disabled={disabled}
      onPress={() => onAdd.current(writeSpec(indicator))}
    />
  );
});

/** `onAdd` is a ref, so that adding one indicator does not render every row again. */
function Choices({ search, specs, onAdd }) {
  const { t } = useTranslation('charts');
  const nameOf = useIndicatorName();
  const words = search.toLowerCase().split(/\s+/);
  const matches = [...INDICATORS.values()].filter(indicator =>
    words.every(word => `${indicator.id} ${nameOf(indicator)}`.toLowerCase().includes(word)),
  );
  if (matches.length === 0)
    return <EmptyState icon="magnify" title={t('indicators.noMatch')} message={t('indicators.noMatchHint')} />;

  return [true, false].map(isOverPrice => (
    <Group key={isOverPrice} title={t(isOverPrice ? 'indicators.overPrice' : 'indicators.ownPane')}>
      {matches
        .filter(indicator => indicator.isOverPrice === isOverPrice)
        .map(indicator => (
          <Choice
            key={indicator.id}
            indicator={indicator}
            disabled={specs.length >= MAX_INDICATORS || specs.includes(indicator.id)}
            onAdd={onAdd}
          />
        ))}
    </Group>
  ));
}

export function IndicatorSheet({ specs, onChange, onClose }) {
  const { t } = useTranslation('charts');
  const nameOf = useIndicatorName();
  const [search, setSearch] = useState('');
  const [editing, setEditing] = useState(null);
  const counts = { active: specs.length, most: MAX_INDICATORS };
  const without = spec => specs.filter(other => other !== spec);

  const add = useRef(null);
  useLayoutEffect(() => {
    // A second of the same kind needs settings of its own first.
    add.current = spec => (specs.includes(spec) ? setEditing(readSpec(spec)) : onChange([...specs, spec]));
  });

  if (editing) {
    const { replaces, ...study } = editing;
    const apply = spec => {
      onChange(replaces ? specs.map(old => (old === replaces ? spec : old)) : [...specs, spec]);
      setEditing(null);
    };
    return (
      <Sheet title={nameOf(study.indicator)} onClose={onClose}>
        <IndicatorForm {...study} others={without(replaces)} onApply={apply} onBack={() => setEditing(null)} />
      </Sheet>
    );
  }

  const header = (
    <SearchField placeholder={t('indicators.search', { total: INDICATORS.size })} value={search} onChange={setSearch} />
  );
  const footer = (
    <>
      {specs.length >= MAX_INDICATORS && <Banner icon="information-outline" message={t('indicators.full', counts)} />}
      <Button title={t('indicators.done')} onPress={onClose} />
    </>
  );
  return (
    <Sheet tall padded={false} title={t('indicators.title')} header={header} footer={footer} onClose={onClose}>
      <Group title={t('indicators.active', counts)}>
        {specs.map(spec => (
          <ActiveRow
            key={spec}
            spec={spec}
            onEdit={() => setEditing({ ...readSpec(spec), replaces: spec })}
            onRemove={() => onChange(without(spec))}
          />
        ))}
      </Group>
      <Choices search={search} specs={specs} onAdd={add} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: space.gutter, paddingTop: space.md, paddingBottom: space.xs },
  buttons: { marginRight: -space.md },
});
