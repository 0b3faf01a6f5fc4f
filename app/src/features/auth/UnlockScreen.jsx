import { useCallback, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard } from 'react-native';
import { useDispatch } from 'react-redux';
import { appLock } from '../../services/device/appLock';
import { signOut } from '../../services/session';
import { Button, Logo, Screen, Stack, Text } from '../../shared';
import { unlocked } from '../../store/session';

export function UnlockScreen() {
  const { t } = useTranslation('auth');
  const dispatch = useDispatch();

  const unlock = useCallback(async () => {
    const prompt = {
      promptMessage: t('unlock.prompt'),
      fallbackPromptMessage: t('unlock.passcode'),
      cancelButtonText: t('kit:cancel'),
    };
    if (await appLock.ask(prompt)) dispatch(unlocked());
  }, [dispatch, t]);

  useEffect(() => void unlock(), [unlock]);

  // The keyboard and Android's Back button would otherwise reach the screen that is hidden beneath.
  useEffect(() => {
    Keyboard.dismiss();
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      BackHandler.exitApp();
      return true;
    });
    return () => subscription.remove();
  }, []);

  return (
    <Screen width="narrow">
      <Stack grow align="center" justify="center">
        <Logo size={36} />
        <Text tone="muted" heading>
          {t('unlock.title')}
        </Text>
      </Stack>
      <Button title={t('unlock.action')} icon="fingerprint" onPress={unlock} />
      <Button title={t('unlock.signOut')} variant="plain" size="medium" onPress={signOut} />
    </Screen>
  );
}
