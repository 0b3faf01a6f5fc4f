import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextLink } from '../../shared';

const SHOWN_AT_FIRST = 30;

/** The first rows of a long list, and the link that shows the rest. */
export function useFirstRows(all) {
  const { t } = useTranslation('portfolio');
  const [showsAll, setShowsAll] = useState(false);
  const rows = showsAll ? all : all.slice(0, SHOWN_AT_FIRST);
  const showAllLink = rows.length < all.length && (
    <TextLink
      title={t('showAll', { total: all.length })}
      onPress={() => setShowsAll(true)}
      style={{ alignSelf: 'center' }}
    />
  );
  return { rows, showAllLink };
}
