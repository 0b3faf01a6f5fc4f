import { formatMoney } from '@brolga/core/format';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { openPath, pathTo } from '../../navigation';
import { Button, Icon, OptionSheet, Tappable, Text } from '../../shared';
import { makeStyles, radius, sizes, space } from '../../theme';
import { AccountBadge } from './AccountBadge';
import { useMask } from './masking';
import { isPaper, useCurrentAccount } from './queries';

const ICONS = {
  individual: 'account-outline',
  smsf: 'piggy-bank-outline',
  trust: 'account-group-outline',
  company: 'domain',
  paper: 'school-outline',
};
const TEXTS = {
  title: { variant: 'lead' },
  pill: { variant: 'label', weight: 'semibold' },
  caption: { variant: 'body', tone: 'muted' },
};

export function AccountSwitcher({ variant = 'title', realOnly, style }) {
  const { t } = useTranslation('accounts');
  const styles = useStyles();
  const mask = useMask();
  const { account, accounts, select } = useCurrentAccount({ realOnly });
  const [isOpen, setIsOpen] = useState(false);
  if (!account) return null;

  const isPill = variant === 'pill';
  const fullName = each => each.entity_name ?? t('named', { name: each.name });

  function leaveFor(path) {
    setIsOpen(false);
    openPath(path);
  }

  return (
    <>
      <Tappable
        label={isPill ? t('switchFrom', { name: fullName(account) }) : undefined}
        accessibilityHint={isPill ? undefined : t('switch')}
        aria-haspopup="dialog"
        onPress={() => setIsOpen(true)}
        style={[styles.target, style]}
      >
        <View style={[styles.face, isPill && styles.pill]}>
          {!(isPill && isPaper(account)) && (
            <Text {...TEXTS[variant]} numberOfLines={1} style={styles.name}>
              {isPill ? account.name : fullName(account)}
            </Text>
          )}
          {(isPaper(account) || variant === 'title') && <AccountBadge account={account} />}
          <Icon name="menu-down" tone={TEXTS[variant].tone} />
        </View>
      </Tappable>
      <OptionSheet
        visible={isOpen}
        title={t('switch')}
        value={account.id}
        options={accounts.map(each => ({
          value: each.id,
          label: each.name,
          icon: ICONS[each.type],
          hint: isPaper(each) ? t('virtualMoney') : mask(formatMoney(each.total_value, 'AUD')),
          trailing: <AccountBadge account={each} />,
        }))}
        onChange={select}
        onClose={() => setIsOpen(false)}
        footer={
          <>
            {!isPaper(account) && (
              <Button
                title={t('details')}
                variant="outline"
                onPress={() => leaveFor(pathTo.accountDetails(account.id))}
              />
            )}
            <Button title={t('open')} icon="plus" variant="secondary" onPress={() => leaveFor(pathTo.onboarding())} />
          </>
        }
      />
    </>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  target: { minHeight: sizes.touch, maxWidth: '100%', flexShrink: 1, flexDirection: 'row', alignItems: 'center' },
  face: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: space.xs },
  pill: {
    minHeight: 32,
    maxWidth: 200,
    gap: 0,
    paddingLeft: 10,
    paddingRight: space.xs,
    borderRadius: radius.chip,
    backgroundColor: colors.field,
  },
  name: { flexShrink: 1 },
}));
