import { fileOptions } from '@brolga/core/tradeHistory/options';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FieldError, IconButton, ListRow, SelectField, Stack, TextLink } from '../../shared';
import { space } from '../../theme';
import { ColumnsSheet } from './ColumnsSheet';

const QUESTIONS = ['date_order', 'market', 'currency'];

/** One file, what was `read` from it once that is known, and the questions that it raises. */
export function FilePanel({ name, read, isReading, options, onOptions, onRemove }) {
  const { t } = useTranslation('tradeFiles');
  const [isMatching, setIsMatching] = useState(false);
  const { layout, trades, repeats, problem, asks = [], columns = [] } = read ?? {};
  const canMatch = columns.length > 0;
  const facts = [layout, t('file.trades', { count: trades }), repeats > 0 && t('file.repeats', { count: repeats })];
  return (
    <Stack role="group" aria-label={name} gap={space.xs}>
      <ListRow
        padded={false}
        icon={problem ? 'file-alert-outline' : 'file-document-outline'}
        title={name}
        subtitle={read ? !problem && facts.filter(Boolean).join(' · ') : isReading && t('file.reading')}
        action={
          <>
            {canMatch && !problem && (
              <IconButton icon="table-edit" label={t('columns.title')} onPress={() => setIsMatching(true)} />
            )}
            <IconButton icon="trash-can-outline" label={t('file.remove', { name })} onPress={onRemove} />
          </>
        }
      />
      <FieldError>{problem}</FieldError>
      {QUESTIONS.filter(question => asks.includes(question) || options[question]).map(question => (
        <SelectField
          key={question}
          label={t(`file.${question}.label`)}
          value={options[question]}
          options={fileOptions.shape[question]
            .unwrap()
            .options.map(value => ({ value, label: t(`file.${question}.${value}`) }))}
          onChange={value => onOptions({ ...options, [question]: value })}
        />
      ))}
      {canMatch && Boolean(problem) && (
        <TextLink
          title={t('columns.title')}
          icon="arrow-right"
          style={{ alignSelf: 'flex-start' }}
          onPress={() => setIsMatching(true)}
        />
      )}
      {isMatching && (
        <ColumnsSheet
          name={name}
          columns={columns}
          matched={options.columns ?? read.matched}
          onSave={matched => onOptions({ ...options, columns: matched })}
          onClose={() => setIsMatching(false)}
        />
      )}
    </Stack>
  );
}
