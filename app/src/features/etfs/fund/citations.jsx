import { useTranslation } from 'react-i18next';
import { Text } from '../../../shared';
import { useFootnotes } from '../SourceNotes';
import { useOldDate } from '../useOldDate';
import { knownOf, missingOf } from './pageFields';

/**
 * Footnotes for some of a fund's fields. `cite` adds a field's mark to a label, and `ageOf` gives the words that go
 * beside a figure which is old or undated.
 */
export function useCitations(fund, fields) {
  const { t } = useTranslation('etfs');
  const oldDate = useOldDate();
  const footnotes = useFootnotes(knownOf(fund, fields).map(field => fund.sources[field]));
  return {
    footnotes,
    cite: (label, field) => `${label}${footnotes.markOf(fund.sources[field])}`,
    ageOf(field) {
      const { as_of } = fund.sources[field];
      return as_of ? oldDate(as_of) : t('page.undated');
    },
  };
}

/** A value with its footnote's mark, which is kept faint so that it is not read as a power. */
export function Cited({ field, citations, children, ...text }) {
  return (
    <Text weight="semibold" numeric {...text}>
      {children}
      <Text variant={text.variant} weight="regular" tone="muted">
        {citations.cite('', field)}
      </Text>
    </Text>
  );
}

export function Unknowns({ fund, fields }) {
  const { t } = useTranslation('etfs');
  const missing = missingOf(fund, fields).map(field => t(`fields.${field}`).toLowerCase());
  if (missing.length === 0) return null;
  return (
    <Text variant="small" tone="muted">
      {t('page.unknown', { fields: missing.join(', ') })}
    </Text>
  );
}
