import { MATCHED_COLUMNS, matchedColumns, NEEDED_COLUMNS } from '@brolga/core/tradeHistory/options';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, FieldError, SelectField, Sheet, Text } from '../../shared';
import { useMask } from '../accounts';

const NONE = -1;

/** Lets the holder say which of a file's `columns` is which. `matched` gives their positions. */
export function ColumnsSheet({ name, columns, matched, onSave, onClose }) {
  const { t } = useTranslation('tradeFiles', { keyPrefix: 'columns' });
  const mask = useMask();
  const [positions, setPositions] = useState(matched ?? {});
  const [hasTried, setHasTried] = useState(false);
  const choices = columns.map(({ heading, example }, at) => ({
    value: at,
    label: heading || t('numbered', { number: at + 1 }),
    hint: mask(example),
  }));
  const { data, error } = matchedColumns.safeParse(
    Object.fromEntries(Object.entries(positions).filter(([, at]) => at !== NONE)),
  );
  function save() {
    setHasTried(true);
    if (error) return;
    // Reading by position leaves out columns such as GST, which a file's own headings bring in.
    if (MATCHED_COLUMNS.some(column => data[column] !== matched?.[column])) onSave(data);
    onClose();
  }
  const footer = (
    <>
      <FieldError>{hasTried && error?.issues[0].message}</FieldError>
      <Button title={t('save')} onPress={save} />
    </>
  );
  return (
    <Sheet title={t('title')} width={520} onClose={onClose} footer={footer}>
      <Text variant="label" tone="muted">
        {t('about', { name })}
      </Text>
      {MATCHED_COLUMNS.map(column => {
        const isNeeded = NEEDED_COLUMNS.includes(column);
        return (
          <SelectField
            key={column}
            label={t(column)}
            hint={column === 'side' ? t('sideHint') : undefined}
            value={positions[column] ?? NONE}
            options={isNeeded ? choices : [{ value: NONE, label: t('none') }, ...choices]}
            onChange={at => setPositions({ ...positions, [column]: at })}
          />
        );
      })}
    </Sheet>
  );
}
