import { useFormik } from 'formik';
import { useTranslation } from 'react-i18next';
import { formatQty } from '@brolga/core/format';
import { importOptions, loadsRows, MAX_TABLE_MB, MAX_TABLE_ROWS } from '@brolga/core/imports/options';
import {
  Banner,
  Button,
  DateField,
  EmptyState,
  fieldProps,
  ListSkeleton,
  Row,
  Section,
  SelectField,
  sizes,
  space,
  TextField,
  validateWith,
} from '../../kit';
import { FileButton, Page, upload, useSingleMutation } from '../../parts';
import { ImportReport } from './ImportReport';

const BLANK = { as_of: '', source: '', symbol: '', market: '', date_order: '' };
const filledIn = values => Object.fromEntries(Object.entries(values).filter(([, value]) => value?.trim()));

function FileDetails({ form, children }) {
  const { t } = useTranslation('imports');
  const field = name => ({ label: t(`options.${name}`), ...fieldProps(form, name) });
  const markets = ['', 'US', 'ASX'].map(value => ({ value, label: value || t('anyMarket') }));
  const dateOrders = [
    { value: '', label: t('asInFile') },
    { value: 'day-first', label: t('dayFirst') },
    { value: 'month-first', label: t('monthFirst') },
  ];
  return (
    <Section title={t('details')} gap={space.md} style={{ width: sizes.ticket }}>
      <DateField {...field('as_of')} />
      <TextField {...field('source')} />
      <TextField {...field('symbol')} autoCapitalize="characters" />
      <SelectField {...field('market')} options={markets} />
      <SelectField {...field('date_order')} options={dateOrders} />
      {children}
    </Section>
  );
}

export function ImportsPage() {
  const { t } = useTranslation('imports');
  const sending = useSingleMutation({
    mutationFn: ({ values, ...fields }) => upload('/console/imports', { ...filledIn(values), ...fields }),
  });
  const hasRows = sending.data?.items.some(loadsRows);
  const sent = sending.variables;
  const check = (file, values) => sending.mutate({ file, values, dry_run: true });
  const form = useFormik({
    initialValues: BLANK,
    validate: validateWith(importOptions, filledIn),
    onSubmit: async values => check(sent.file, values),
  });
  // Only what a dry run has shown can be imported.
  const isAsChecked = JSON.stringify(sent?.values) === JSON.stringify(form.values);

  function start(file) {
    form.resetForm();
    check(file, BLANK);
  }

  return (
    <Page
      subtitle={t('about')}
      actions={
        <FileButton
          title={t('choose')}
          accept=".csv,.tsv,.txt,.xlsx,.json"
          disabled={sending.isPending}
          onPick={start}
        />
      }
    >
      {sent ? (
        <Row gap={space.xxl} align="flex-start" wrap>
          <Section title={sent.file.name} gap={space.md} grow>
            {sending.isPending && <ListSkeleton rows={3} avatar={false} />}
            {sending.isError && <Banner tone="error" message={sending.error.message} />}
            {sending.isSuccess && !hasRows && (
              <Banner tone="error" title={t('nothingToLoad')} message={t('allSkipped')} />
            )}
            {hasRows && !sent.dry_run && <Banner tone="success" title={t('imported')} />}
            {hasRows && sent.dry_run && (
              <Row gap={space.md}>
                <Banner
                  tone="neutral"
                  title={t('dryRun')}
                  message={!isAsChecked && t('changedOptions')}
                  style={{ flex: 1 }}
                />
                <Button
                  size="medium"
                  title={t('import')}
                  disabled={!isAsChecked}
                  onPress={() => sending.mutate({ ...sent, dry_run: false })}
                />
              </Row>
            )}
            {sending.data?.items.map(report => (
              <ImportReport key={report.kind} report={report} />
            ))}
          </Section>
          <FileDetails form={form}>
            <Button
              size="medium"
              variant="secondary"
              title={t('checkAgain')}
              disabled={sending.isPending}
              onPress={form.submitForm}
            />
          </FileDetails>
        </Row>
      ) : (
        <EmptyState
          icon="file-table-outline"
          title={t('empty')}
          message={t('emptyHint', { megabytes: MAX_TABLE_MB, rows: formatQty(MAX_TABLE_ROWS) })}
        />
      )}
    </Page>
  );
}
