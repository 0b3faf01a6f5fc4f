import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, OptionSheet, Row } from '../../shared';
import { useIsDesktop } from '../../theme';

const SORTS = ['-market_value', '-day_change', 'day_change', '-unrealised_pl', 'unrealised_pl', 'name'];

/** How the positions are shown. On desktop their table's headings do the sorting. */
export function PositionControls({ sort, onSort, isInAud, onInAud, hasForeign }) {
  const { t } = useTranslation('portfolio');
  const isDesktop = useIsDesktop();
  const [isChoosing, setIsChoosing] = useState(false);
  if (isDesktop && !hasForeign) return null;
  return (
    <Row wrap justify={isDesktop ? 'flex-end' : 'space-between'} style={{ marginVertical: -10 }}>
      {!isDesktop && (
        <Chip
          outlined
          icon="sort"
          title={SORTS.includes(sort) ? t('sortedBy', { order: t(`sorts.${sort}`) }) : t('sortBy')}
          onPress={() => setIsChoosing(true)}
        />
      )}
      {hasForeign && (
        <Chip
          outlined
          role="checkbox"
          icon={isInAud ? 'checkbox-marked' : 'checkbox-blank-outline'}
          title={t('inAud')}
          selected={isInAud}
          onPress={() => onInAud(!isInAud)}
        />
      )}
      <OptionSheet
        visible={isChoosing}
        title={t('sortBy')}
        options={SORTS.map(value => ({ value, label: t(`sorts.${value}`) }))}
        value={sort}
        onChange={onSort}
        onClose={() => setIsChoosing(false)}
      />
    </Row>
  );
}
