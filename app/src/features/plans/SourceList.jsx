import { formatMoney } from '@brolga/core/format';
import { dec } from '@brolga/core/money';
import { useTranslation } from 'react-i18next';
import { openPath, pathTo } from '../../navigation';
import {
  AdviceNotice,
  AllocationBar,
  Badge,
  Button,
  Columns,
  EmptyState,
  Panel,
  QueryView,
  Row,
  ScrollBody,
  Stack,
  Text,
} from '../../shared';
import { contentWidths, space, useHasLargeText, useIsDesktop } from '../../theme';
import { can, useIsMasked, useMask } from '../accounts';
import { openRecord } from '../requests';
import { Gain, targetParts } from './Allocation';
import { useSources } from './queries';
import { RecentRuns } from './RunList';

const INTRO_WIDTH = { width: '100%', maxWidth: contentWidths.narrow, alignSelf: 'center' };

function SourceCard({ kind, source, title, badge, caption, note }) {
  const mask = useMask();
  const isMasked = useIsMasked();
  const isStacked = useHasLargeText();
  const Top = isStacked ? Stack : Row;
  return (
    <Panel gap={space.md} onPress={() => openRecord(kind, source.id)}>
      <Top gap={space.sm} align="flex-start">
        <Stack gap={2} grow={!isStacked}>
          <Row wrap gap={6}>
            <Text variant="lead">{title}</Text>
            {badge && <Badge {...badge} />}
          </Row>
          <Text variant="small" tone="muted">
            {caption}
          </Text>
        </Stack>
        {dec(source.money_in).gt(0) && (
          <Stack gap={2} align={isStacked ? 'flex-start' : 'flex-end'}>
            <Text variant="lead" numeric>
              {mask(formatMoney(source.value, source.currency ?? 'AUD'))}
            </Text>
            {!isMasked && <Gain source={source} />}
          </Stack>
        )}
      </Top>
      <AllocationBar parts={targetParts(source)} />
      {note}
    </Panel>
  );
}

/** An account's plans or baskets, as cards. `describe(source)` gives each card's words, and `intro` follows the empty state. */
export function SourceList({ kind, account, icon, describe, intro }) {
  const { t } = useTranslation(kind);
  const query = useSources(kind, account.id);
  const isDesktop = useIsDesktop();
  const create = can(account, 'trade') && {
    title: t('create'),
    onPress: () => openPath(kind === 'plans' ? pathTo.newPlan() : pathTo.newBasket()),
  };
  const empty = (
    <>
      <EmptyState icon={icon} title={t('none.title')} message={t('none.message')} action={create} />
      <Stack style={INTRO_WIDTH}>{intro}</Stack>
    </>
  );
  return (
    <ScrollBody gap={space.md} onRefresh={query.refetch}>
      <QueryView query={query} empty={empty}>
        {({ items }) => (
          <>
            <Columns>
              <Stack gap={space.md}>
                {items.map(source => (
                  <SourceCard key={source.id} kind={kind} source={source} {...describe(source)} />
                ))}
                {create && <Button icon="plus" {...create} />}
                {isDesktop && intro}
              </Stack>
              <RecentRuns account={account} kind={kind} />
            </Columns>
            <AdviceNotice />
          </>
        )}
      </QueryView>
    </ScrollBody>
  );
}
