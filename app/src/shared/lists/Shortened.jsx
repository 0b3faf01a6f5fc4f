import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextLink } from '../buttons/Button';
import { useHasPainted } from '../states/AfterPaint';

const MORE_AT_A_TIME = 50;
export const SCREENFUL = 10;
// The link keeps its full target without spacing the list out.
const LINK = { marginVertical: -6 };

/** Gives `children` the `first` few of `items`, above a link to more. A last one takes the place of the link. */
export function Shortened({ items, first, children }) {
  const { t } = useTranslation('kit');
  const [wanted, setWanted] = useState(first);
  const rows = items.length > wanted + 1 ? items.slice(0, wanted) : items;
  const left = items.length - rows.length;
  // The rows in view come first, and do not wait for those below them.
  const [isLong] = useState(rows.length > SCREENFUL);
  const hasPainted = useHasPainted(isLong);
  if (isLong && !hasPainted) return <>{children(rows.slice(0, SCREENFUL))}</>;
  return (
    <>
      {children(rows)}
      {left > 0 && (
        <TextLink title={t('showMore', { left })} onPress={() => setWanted(wanted + MORE_AT_A_TIME)} style={LINK} />
      )}
    </>
  );
}
