import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { Icon, ListRow, Section, ValueRow } from '../../../shared';
import { space } from '../../../theme';
import { fieldText } from '../wording';
import { Cited } from './citations';
import { DESCRIPTION, DOCUMENTS, knownOf } from './pageFields';

export function About({ fund, citations }) {
  const { t } = useTranslation('etfs');
  return (
    <Section title={t('page.about')} gap={space.md}>
      {knownOf(fund, DESCRIPTION).map(field => (
        <ValueRow
          key={field}
          label={t(`fields.${field}`)}
          value={
            <Cited field={field} citations={citations} variant="label" align="right" numeric={false}>
              {fieldText(t, fund, field)}
            </Cited>
          }
        />
      ))}
      <ValueRow label={t('page.hours')} value={t(`hours.${fund.market}`)} valueHint={t(`hoursNote.${fund.market}`)} />
    </Section>
  );
}

const hostOf = url => url.match(/\/\/(?:www\.)?([^/]+)/)[1];

export function Documents({ fund, citations }) {
  const { t } = useTranslation('etfs');
  const fields = knownOf(fund, DOCUMENTS);
  if (fields.length === 0) return null;
  return (
    <Section title={t('page.documents')} gap={0}>
      {fields.map(field => (
        <ListRow
          key={field}
          role="link"
          icon="file-document-outline"
          title={t(`fields.${field}`)}
          subtitle={citations.cite(t(`page.about_${field}`, { host: hostOf(fund[field]) }), field)}
          trailing={<Icon name="open-in-new" size={18} tone="muted" />}
          padded={false}
          onPress={() => Linking.openURL(fund[field])}
        />
      ))}
    </Section>
  );
}
