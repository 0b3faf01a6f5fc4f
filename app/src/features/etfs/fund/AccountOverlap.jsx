import { useTranslation } from 'react-i18next';
import { accountName } from '@brolga/core/accounts';
import { Bone, Panel, QueryView, Skeleton, Stack, Text, ValueRow } from '../../../shared';
import { space } from '../../../theme';
import { listText } from '../overlapWording';
import { useAccountOverlap } from '../queries';
import { SmallPrint } from '../SmallPrint';
import { overlapText } from '../wording';

const NAMES_SHOWN = 3;
const POSITIONS_SHOWN = 5;

function describeOverlap(t, { owned_pct, is_partial, is_held, other_positions, shared }) {
  if (other_positions === 0) return t(is_held ? 'overlap.onlyThis' : 'overlap.nothingHeld');
  if (owned_pct === null) return t('overlap.unknown');
  if (shared.length === 0) return t(is_partial ? 'overlap.noneKnown' : 'overlap.noneOwned');
  const names = shared
    .slice(0, NAMES_SHOWN)
    .map(holding => holding.name.replace(/,|\.$/g, ''))
    .join(', ');
  return t('overlap.owned', { share: overlapText(t, owned_pct, is_partial), names });
}

export function OverlapDetails({ overlap }) {
  const { t } = useTranslation('etfs');
  return (
    <Stack gap={space.sm}>
      <Text variant="label">{describeOverlap(t, overlap)}</Text>
      {overlap.positions.slice(0, POSITIONS_SHOWN).map(({ symbol, name, overlap_pct, is_partial }) => (
        <ValueRow
          key={symbol}
          label={t('overlap.with', { symbol })}
          hint={name}
          value={overlapText(t, overlap_pct, is_partial)}
        />
      ))}
      {overlap.shared.length > 0 && (
        <Stack gap={2}>
          {overlap.is_partial && <SmallPrint>{t('overlap.partial')}</SmallPrint>}
          {overlap.lists.map(list => (
            <SmallPrint key={list.symbol}>{listText(t, list)}</SmallPrint>
          ))}
        </Stack>
      )}
    </Stack>
  );
}

export function AccountOverlap({ account, symbol }) {
  const { t } = useTranslation('etfs');
  const skeleton = (
    <Skeleton>
      <Bone height={40} />
    </Skeleton>
  );
  return (
    <Panel title={t('overlap.title')}>
      <SmallPrint>{accountName(account)}</SmallPrint>
      <QueryView query={useAccountOverlap(account, symbol)} skeleton={skeleton} quiet>
        {overlap => <OverlapDetails overlap={overlap} />}
      </QueryView>
    </Panel>
  );
}
