import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { useSelector } from 'react-redux';
import { copyText } from '../../services/device/clipboard';
import {
  Bleed,
  Button,
  IconButton,
  ListRow,
  ListSkeleton,
  Panel,
  QueryView,
  Screen,
  Section,
  showFailure,
  showToast,
  Text,
} from '../../shared';
import { selectIsSignedIn } from '../../store/session';
import { space, useTheme } from '../../theme';
import { CaseRow } from './CaseRow';
import { guidesUrl, useCases, useContacts } from './queries';

const open = url => Linking.openURL(url).catch(showFailure);

function ContactRow({ icon, title, value, url }) {
  const { t } = useTranslation('help');
  const copy = () => copyText(value).then(() => showToast(t('contact.copied')), showFailure);
  return (
    <ListRow
      icon={icon}
      title={title}
      subtitle={value}
      onPress={() => open(url)}
      action={<IconButton icon="content-copy" size={18} label={t('contact.copy', { value })} onPress={copy} />}
    />
  );
}

function Contacts({ email, phone, licence, dispute_scheme: scheme }) {
  const { t } = useTranslation('help');
  return (
    <>
      <Section title={t('contact.title')} gap={space.xs}>
        <Bleed>
          <ContactRow icon="email-outline" title={t('contact.email')} value={email} url={`mailto:${email}`} />
          {phone && (
            <ContactRow
              icon="phone-outline"
              title={t('contact.phone')}
              value={phone}
              url={`tel:${phone.replace(/[^+\d]/g, '')}`}
            />
          )}
        </Bleed>
      </Section>
      <Section title={t('complaints.title')}>
        <Text tone="muted">{t('complaints.how')}</Text>
        <Text tone="muted">{t(scheme ? 'complaints.further' : 'complaints.askForScheme')}</Text>
        {scheme && (
          <Panel>
            <Text selectable>{scheme}</Text>
          </Panel>
        )}
      </Section>
      {licence && (
        <Section title={t('licence')}>
          <Text tone="muted" selectable>
            {licence}
          </Text>
        </Section>
      )}
    </>
  );
}

function Cases() {
  const { t } = useTranslation('help');
  const query = useCases({ limit: 5 });
  return (
    <Section title={t('queries.title')} gap={space.xs}>
      <QueryView query={query} skeleton={<ListSkeleton rows={1} />}>
        {({ items }) =>
          items.length === 0 ? (
            <Text tone="muted">{t('queries.none')}</Text>
          ) : (
            <Bleed>
              {items.map(supportCase => (
                <CaseRow key={supportCase.id} supportCase={supportCase} />
              ))}
            </Bleed>
          )
        }
      </QueryView>
      {query.hasNextPage && (
        <Button
          title={t('queries.more')}
          variant="secondary"
          size="medium"
          loading={query.isFetchingNextPage}
          onPress={() => query.fetchNextPage()}
        />
      )}
    </Section>
  );
}

export function HelpScreen() {
  const { t } = useTranslation('help');
  const { isDark } = useTheme();
  const isSignedIn = useSelector(selectIsSignedIn);
  const contacts = useContacts();
  return (
    <Screen title={t('title')}>
      <Bleed>
        <ListRow
          icon="book-open-outline"
          title={t('guides.title')}
          subtitle={t('guides.detail')}
          chevron
          onPress={() => open(guidesUrl(isDark ? 'dark' : 'light'))}
        />
      </Bleed>
      {isSignedIn && <Cases />}
      <QueryView query={contacts}>{found => <Contacts {...found} />}</QueryView>
    </Screen>
  );
}
