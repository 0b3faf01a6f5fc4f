import { useTranslation } from 'react-i18next';
import { Badge, Row, Text } from '../../shared';
import { makeStyles, radius, space } from '../../theme';
import { isPaper } from './queries';
import { can } from './roles';

const STATE_TONES = { pending_review: 'gold', restricted: 'loss', closed: 'neutral' };

export function PaperBadge() {
  const { t } = useTranslation('accounts');
  return <Badge title={t('paperMark')} tone="solid" />;
}

/** Heads every screen on which paper money could be taken for real. */
export function PaperBanner({ style }) {
  const { t } = useTranslation('accounts');
  const styles = useStyles();
  return (
    <Row style={[styles.banner, style]}>
      <PaperBadge />
      <Text variant="small" grow>
        {t('paperNote')}
      </Text>
    </Row>
  );
}

/** What sets an account apart: that it is paper, not active or only viewed, or its kind of entity. */
export function AccountBadge({ account }) {
  const { t } = useTranslation('accounts');
  if (isPaper(account)) return <PaperBadge />;
  if (account.state !== 'active')
    return <Badge title={t(`states.${account.state}`)} tone={STATE_TONES[account.state]} />;
  if (!can(account, 'trade')) return <Badge title={t('viewOnly')} />;
  return account.entity_name ? <Badge title={t(`types.${account.type}`)} /> : null;
}

const useStyles = makeStyles(({ colors }) => ({
  banner: {
    padding: space.sm,
    borderRadius: radius.chip,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.gold,
    backgroundColor: colors.goldTint,
  },
}));
