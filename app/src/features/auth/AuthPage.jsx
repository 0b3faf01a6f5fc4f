import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { openPath, pathTo } from '../../navigation';
import { IconButton, Logo, Panel, Screen, Stack, Text } from '../../shared';
import { radius, space, useIsDesktop } from '../../theme';
import { Wetland } from './Wetland';

export function Hero({ isLarge }) {
  const { t } = useTranslation('auth');
  return (
    <Panel gradient style={isLarge ? styles.largeHero : styles.hero}>
      {isLarge && <Logo size={26} />}
      <Stack gap={space.sm} justify="center" grow={isLarge}>
        <Wetland height={isLarge ? 340 : 168} />
        <Text variant="balance" heading={1} align="center" style={isLarge && styles.largeHeadline}>
          {t('welcome.headline')}
        </Text>
        <Text variant={isLarge ? 'heading' : 'body'} weight="regular" tone="muted" align="center">
          {t('welcome.lead')}
        </Text>
      </Stack>
    </Panel>
  );
}

/** On desktop, puts the hero beside a signed-out screen. */
export function BesideHero({ children }) {
  const isDesktop = useIsDesktop();
  return (
    <View role="main" style={styles.halves}>
      {isDesktop && <Hero isLarge />}
      <View style={styles.half}>
        <View style={[styles.half, isDesktop && styles.card]}>{children}</View>
      </View>
    </View>
  );
}

export function HelpButton() {
  const { t } = useTranslation('kit');
  return <IconButton icon="help-circle-outline" label={t('help')} onPress={() => openPath(pathTo.help())} />;
}

export function AuthPage({ title, lead, onBack, children }) {
  return (
    <BesideHero>
      <Screen title="" width="narrow" onBack={onBack} actions={<HelpButton />}>
        <Stack gap={space.sm}>
          <Text variant="balance" heading>
            {title}
          </Text>
          {Boolean(lead) && <Text tone="muted">{lead}</Text>}
        </Stack>
        {children}
      </Screen>
    </BesideHero>
  );
}

const styles = StyleSheet.create({
  halves: { flex: 1, flexDirection: 'row' },
  half: { flex: 1, justifyContent: 'center' },
  card: { maxHeight: 600 },
  hero: { padding: space.lg, borderRadius: radius.card },
  largeHero: { flex: 1.1, margin: space.lg, padding: space.xxl },
  largeHeadline: { marginTop: space.xl, fontSize: 32, lineHeight: 40 },
});
