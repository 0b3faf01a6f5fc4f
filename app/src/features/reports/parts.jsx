import { formatMoney } from '@brolga/core/format';
import { useTranslation } from 'react-i18next';
import { openPath, pathTo, Slot } from '../../navigation';
import { Banner, Bleed, ListRow, Shortened, Stack, Text, ValueRow } from '../../shared';
import { can, useCurrentAccount } from '../accounts';
import { space } from '../../theme';
import { useEntitiesStatement } from '../disclosures';

/** A figure that could not be worked out says so, and never shows as zero. */
export function AudRow({ amount, ...row }) {
  const { t } = useTranslation('reports');
  return (
    <ValueRow
      {...row}
      value={amount === null ? t('missing') : formatMoney(amount, 'AUD')}
      tone={amount === null ? 'gold' : undefined}
    />
  );
}

export function UnfinishedYear({ report }) {
  const { t } = useTranslation('reports');
  return !report.is_year_complete && <Banner icon="clock-outline" message={t('unfinishedYear')} />;
}

/** Formats an amount that is null while it cannot be worked out. */
export function useAud() {
  const { t } = useTranslation('reports');
  return amount => (amount === null ? t('gains.unknown') : formatMoney(amount, 'AUD'));
}

export function Waiting({ account, report }) {
  const { t } = useTranslation('reports');
  if (!report.is_provisional) return null;
  return (
    <>
      <Banner icon="clock-outline" title={t('waiting')}>
        <Shortened items={report.waiting_notes} first={3}>
          {notes =>
            notes.map(note => (
              <Text key={note} variant="small" tone="muted">
                {`• ${note}`}
              </Text>
            ))
          }
        </Shortened>
      </Banner>
      <Slot name="costs.notices" account={account} />
    </>
  );
}

export function ShareRow() {
  const { t } = useTranslation('reports', { keyPrefix: 'pack' });
  if (!can(useCurrentAccount({ realOnly: true }).account, 'manage')) return null;
  return (
    <Bleed>
      <ListRow
        icon="link-variant"
        title={t('share')}
        subtitle={t('shareHint')}
        chevron
        onPress={() => openPath(pathTo.reportLinks())}
      />
    </Bleed>
  );
}

export function SmallPrint({ notes = [], padded }) {
  const { t } = useTranslation('reports');
  const entities = useEntitiesStatement();
  return (
    <Stack gap={space.sm} padded={padded} style={padded && { paddingVertical: space.lg }}>
      {[...notes, entities, t('notAdvice')].filter(Boolean).map(note => (
        <Text key={note} variant="caption" tone="muted">
          {note}
        </Text>
      ))}
    </Stack>
  );
}
