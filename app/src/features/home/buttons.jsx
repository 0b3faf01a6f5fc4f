import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useMe } from '../../hooks';
import { openPath, pathTo } from '../../navigation';
import { Button, initialsOf, PersonAvatar, Tappable } from '../../shared';
import { sizes } from '../../theme';
import { can, isPaper } from '../accounts';

export function ProfileButton() {
  const { t } = useTranslation('home');
  const me = useMe().data;
  const name = me?.legal_name ?? me?.email;
  return (
    <Tappable
      label={t('profile', { initials: initialsOf(name) })}
      onPress={() => openPath(pathTo.profile())}
      style={styles.target}
    >
      <PersonAvatar name={name} />
    </Tappable>
  );
}

export function DepositButton({ account }) {
  const { t } = useTranslation('home');
  if (account.state !== 'active' || isPaper(account) || !can(account, 'move')) return null;
  return <Button title={t('deposit')} size="medium" onPress={() => openPath(pathTo.deposit())} />;
}

const styles = StyleSheet.create({
  target: { width: sizes.touch, height: sizes.touch, alignItems: 'center', justifyContent: 'center' },
});
