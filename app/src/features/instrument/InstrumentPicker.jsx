import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AdviceNotice, EmptyState, EndlessList, itemsOf, SearchField, Sheet, useSettled } from '../../shared';
import { PriceRow } from './PriceRow';
import { useInstrumentSearch } from './queries';

/** Searches for one instrument among `classes`, leaving out the symbols in `exclude`. */
export function InstrumentPicker({ visible, ...rest }) {
  return visible ? <OpenPicker {...rest} /> : null;
}

function OpenPicker({ title, classes, filter, exclude = [], onPick, onClose }) {
  const { t } = useTranslation('instrument');
  const [search, setSearch] = useState('');
  const [entered, setEntered] = useState(null);
  const settled = useSettled(search);
  const query = useInstrumentSearch({
    search: settled,
    filter: classes?.length === 1 ? classes[0] : filter,
    // What shows before anything is typed is a suggestion, which a fictional fund must never be.
    samples: settled.trim() !== '',
  });
  const items = itemsOf(query.data).filter(
    instrument => (!classes || classes.includes(instrument.class)) && !exclude.includes(instrument.symbol),
  );
  const isCurrent = settled === search && !query.isPlaceholderData;

  function pick(instrument) {
    onClose();
    onPick(instrument);
  }

  // Enter may be pressed before the results for what was typed have come.
  useEffect(() => {
    if (entered === search && isCurrent && items[0]) pick(items[0]);
  });

  return (
    <Sheet
      tall
      scroll={false}
      width={520}
      title={title ?? t('picker.title')}
      onClose={onClose}
      header={
        <SearchField
          autoFocus
          value={search}
          onChange={setSearch}
          onSubmit={() => setEntered(search)}
          placeholder={t('picker.placeholder')}
        />
      }
    >
      <EndlessList
        key={settled}
        query={query}
        items={items}
        renderItem={instrument => <PriceRow instrument={instrument} onPress={pick} />}
        empty={<EmptyState icon="magnify" title={t('picker.none')} message={t('picker.noneHint')} />}
      />
      <AdviceNotice />
    </Sheet>
  );
}
