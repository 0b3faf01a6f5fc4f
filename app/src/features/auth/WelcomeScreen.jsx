import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { openPath, pathTo } from '../../navigation';
import { Banner, Button, ListRow, Logo, Screen, Stack, Text, Toolbar } from '../../shared';
import { useIsDesktop } from '../../theme';
import { BesideHero, HelpButton, Hero } from './AuthPage';

const OFFER_ICONS = { etfs: 'chart-donut', plans: 'calendar-sync', options: 'table', crypto: 'currency-btc' };

export function WelcomeScreen() {
  const { t } = useTranslation('auth');
  const isDesktop = useIsDesktop();
  const hasExpired = useSelector(state => state.session.endedBy === 'server');
  return (
    <BesideHero>
      <Screen
        width="narrow"
        header={
          <Toolbar actions={<HelpButton />}>
            {isDesktop ? (
              <Text variant="balance" heading>
                {t('welcome.title')}
              </Text>
            ) : (
              <Logo size={22} />
            )}
          </Toolbar>
        }
        footer={
          <>
            <Button title={t('welcome.signUp')} onPress={() => openPath(pathTo.signUp())} />
            <Button title={t('welcome.signIn')} variant="secondary" onPress={() => openPath(pathTo.signIn())} />
          </>
        }
      >
        {hasExpired && <Banner message={t('welcome.expired')} />}
        {!isDesktop && <Hero />}
        <Stack gap={isDesktop ? 12 : 0}>
          {Object.entries(OFFER_ICONS).map(([offer, icon]) => (
            <ListRow
              key={offer}
              padded={false}
              icon={icon}
              title={t(`welcome.offers.${offer}.title`)}
              subtitle={t(`welcome.offers.${offer}.detail`)}
            />
          ))}
        </Stack>
        <Text variant="caption" tone="muted" align={isDesktop ? 'left' : 'center'}>
          {t('welcome.notice')}
        </Text>
      </Screen>
    </BesideHero>
  );
}
