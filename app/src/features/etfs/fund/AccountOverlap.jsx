import { useTranslation } from 'react-i18next';
import { accountName } from '@brolga/core/accounts';
import { Bone, Panel, QueryView, Skeleton, Stack, Text, ValueRow } from '../../../shared';
import { space } from '../../../theme';
import { heldShareText, listText } from '../overlapWording';
import { useAccountOverlap } from '../queries';
import { SmallPrint } from '../SmallPrint';

const NAMES_SHOWN = 3;
const POSITIONS_SHOWN = 5;

function describeOverlap(t, { owned_pct, is_partial, is_held, other_positions, shared, positions }) {
  if (other_positions === 0) return t(is_held ? 'overlap.onlyThis' : 'overlap.nothingHeld');
  if (owned_pct === null) return t('overlap.unknown');
  if (shared.length === 0) return t(is_partial ? 'overlap.noneKnown' : 'overlap.noneOwned');
  const names = shared
    .slice(0, NAMES_SHOWN)
    .map(holding => holding.name.replace(/,|\.$/g, ''))
    .join(', ');
  return t('overlap.owned', { share: heldShareText(t, owned_pct, is_partial, positions), names });
}

export function OverlapDetails({ overlap }) {
  const { t } = useTranslation('etfs');
  return (
    <Stack gap={space.sm}>
      <Text variant="label">{describeOverlap(t, overlap)}</Text>
      {overlap.positions.slice(0, POSITIONS_SHOWN).map(position => (
        <ValueRow
          key={position.symbol}
          label={t('overlap.with', { symbol: position.symbol })}
          hint={position.name}
          value={heldShareText(t, position.overlap_pct, position.is_partial, [position])}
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
