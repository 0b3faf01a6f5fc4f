import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { space } from '../../theme';
import { Banner } from '../content/Banner';
import { useKit } from '../kitContext';

/** After a restore any figure may be behind, so every screen says so until operations have checked. */
export function HoldNotice() {
  const { t } = useTranslation('kit');
  if (!useKit().isOnHold) return null;
  return <Banner icon="history" title={t('onHoldTitle')} message={t('onHoldMessage')} style={styles.notice} />;
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: space.gutter, marginVertical: space.sm },
});
