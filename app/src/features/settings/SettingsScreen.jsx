import { useTranslation } from 'react-i18next';
import { useMe, usePreference, useServerInfo } from '../../hooks';
import { LazyBoundary, openPath, slotEntries } from '../../navigation';
import { appVersion, deviceName } from '../../services/device/build';
import { copyText } from '../../services/device/clipboard';
import { signOut } from '../../services/session';
import {
  Bleed,
  Button,
  Chips,
  Icon,
  ListRow,
  Panel,
  PersonAvatar,
  Row,
  Screen,
  Section,
  showFailure,
  showToast,
  Stack,
  Text,
  useConfirm,
} from '../../shared';
import { space } from '../../theme';
import { StatusBadge } from './StatusBadge';

const GROUPS = ['account', 'help', 'documents', 'data'];
const THEMES = ['system', 'light', 'dark'];

const MenuRow = ({ icon, tone, ...row }) => (
  <ListRow leading={<Icon name={icon} tone={tone} />} tone={tone} style={{ minHeight: 52 }} {...row} />
);

function Identity({ user }) {
  const name = user.legal_name ?? user.email;
  return (
    <Panel gradient>
      <Row gap={space.md}>
        <PersonAvatar name={name} size={48} />
        <Stack gap={2} grow>
          <Text variant="heading" numberOfLines={1}>
            {name}
          </Text>
          <Row>
            <StatusBadge status={user.status} />
          </Row>
        </Stack>
      </Row>
    </Panel>
  );
}

function Group({ name, user }) {
  const { t } = useTranslation('settings');
  const rows = slotEntries('settings.rows', { user }).filter(({ group }) => group === name);
  if (rows.length === 0) return null;
  return (
    <Section title={t(`groups.${name}`)} gap={space.xs}>
      <Bleed>
        {rows.map(({ key, component: Custom, icon, title, path, tone }) => (
          <LazyBoundary key={key}>
            {Custom ? (
              <Custom />
            ) : (
              <MenuRow icon={icon} title={t(title)} tone={tone} chevron onPress={() => openPath(path)} />
            )}
          </LazyBoundary>
        ))}
      </Bleed>
    </Section>
  );
}

function About({ user }) {
  const { t } = useTranslation('settings');
  const facts = { app: appVersion(), device: deviceName(), server: useServerInfo().version, customer: user?.id };
  const copy = () => copyText(t('support.details', facts)).then(() => showToast(t('support.copied')), showFailure);
  return (
    <Section title={t('support.title')} gap={space.xs}>
      <Bleed>
        <MenuRow icon="information-outline" title={t('support.version')} valueHint={facts.app} />
        <MenuRow icon="content-copy" title={t('support.copy')} onPress={copy} />
      </Bleed>
    </Section>
  );
}

export function SettingsScreen() {
  const { t } = useTranslation('settings');
  const confirm = useConfirm();
  const user = useMe().data;
  const [theme, setTheme] = usePreference('theme');
  const themes = THEMES.map(value => ({ value, label: t(`theme.${value}`) }));

  async function askToSignOut() {
    const question = { title: t('signOut.title'), message: t('signOut.message'), confirmTitle: t('signOut.action') };
    if (await confirm(question)) await signOut();
  }

  // Nothing here waits for the server, so that signing out also works offline.
  return (
    <Screen title={t('title')}>
      {user && <Identity user={user} />}
      {GROUPS.map(name => (
        <Group key={name} name={name} user={user} />
      ))}
      <Section title={t('theme.title')} gap={space.xs}>
        <Chips label={t('theme.title')} options={themes} value={theme} onChange={setTheme} wrap outlined />
      </Section>
      <About user={user} />
      <Button title={t('signOut.action')} icon="logout" variant="secondary" onPress={askToSignOut} />
    </Screen>
  );
}
