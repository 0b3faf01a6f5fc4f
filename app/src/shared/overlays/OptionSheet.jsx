import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../basics/Icon';
import { SearchField } from '../fields/SearchField';
import { ListRow } from '../lists/ListRow';
import { EmptyState } from '../states/messages';
import { Sheet } from './Sheet';

const MOST_WITHOUT_SEARCH = 15;

/** Picks one of `options`, `{ value, label, hint, icon, trailing, disabled }`. A long list gains a search field. */
export function OptionSheet({ visible, ...rest }) {
  return visible ? <OpenOptionSheet {...rest} /> : null;
}

function OpenOptionSheet({ title, options, value, onChange, onClose, footer }) {
  const { t } = useTranslation('kit');
  const [search, setSearch] = useState('');
  const isLong = options.length > MOST_WITHOUT_SEARCH;
  const matches = options.filter(option => String(option.label).toLowerCase().includes(search.trim().toLowerCase()));

  function choose(option) {
    onClose();
    onChange(option.value);
  }

  return (
    <Sheet
      title={title}
      onClose={onClose}
      padded={false}
      tall={isLong}
      header={isLong && <SearchField value={search} onChange={setSearch} placeholder={t('search')} />}
      footer={footer}
    >
      <View role="radiogroup" aria-label={title}>
        {matches.map(option => (
          <ListRow
            key={option.value}
            role="radio"
            aria-checked={option.value === value}
            icon={option.icon}
            title={option.label}
            subtitle={option.hint}
            disabled={option.disabled}
            onPress={() => choose(option)}
            trailing={
              <>
                {option.trailing}
                <Icon name="check" tone={option.value === value ? 'text' : 'clear'} />
              </>
            }
          />
        ))}
      </View>
      {matches.length === 0 && <EmptyState icon="magnify" title={t('noMatches')} />}
    </Sheet>
  );
}
