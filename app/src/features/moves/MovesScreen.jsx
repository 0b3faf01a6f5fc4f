import { useTranslation } from 'react-i18next';
import { openPath, pathTo } from '../../navigation';
import { EmptyState, EndlessList, formatDay, ListRow, Screen, Stack, Text } from '../../shared';
import { space } from '../../theme';
import { AccountSwitcher, can } from '../accounts';
import { WithRealAccount } from '../cash';
import { moveTitle, StageBadge, stageShown, symbolsText } from './labels';
import { useMoves } from './queries';

const WAYS = {
  in: { icon: 'tray-arrow-down', path: pathTo.moveIn() },
  out: { icon: 'tray-arrow-up', path: pathTo.moveOut() },
};

function Moves({ account }) {
  const { t } = useTranslation('moves');
  const header = (
    <Stack gap={space.sm}>
      <Stack padded>
        <AccountSwitcher realOnly />
      </Stack>
      {can(account, 'move') &&
        Object.entries(WAYS).map(([direction, { icon, path }]) => (
          <ListRow
            key={direction}
            icon={icon}
            title={t(`${direction}.title`)}
            subtitle={t(`${direction}.pitch`)}
            chevron
            onPress={() => openPath(path)}
          />
        ))}
      <Stack padded style={{ marginTop: space.md }}>
        <Text variant="heading" weight="semibold" heading>
          {t('history')}
        </Text>
      </Stack>
    </Stack>
  );
  return (
    <Screen title={t('title')} scroll={false}>
      <EndlessList
        query={useMoves(account)}
        header={header}
        empty={<EmptyState icon="swap-horizontal" title={t('empty.title')} message={t('empty.message')} />}
        renderItem={move => (
          <ListRow
            icon={WAYS[move.direction].icon}
            title={moveTitle(t, move)}
            subtitle={`${formatDay(move.created_at)} · ${symbolsText(t, move.holdings)}`}
            status={<StageBadge stage={stageShown(move)} />}
            onPress={() => openPath(pathTo.move(move.id))}
          />
        )}
      />
    </Screen>
  );
}

export function MovesScreen() {
  const { t } = useTranslation('moves');
  return <WithRealAccount title={t('title')}>{account => <Moves account={account} />}</WithRealAccount>;
}
