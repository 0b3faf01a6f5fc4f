import { differencesOf } from '@brolga/core/onboarding/changes';
import { useTranslation } from 'react-i18next';
import { Banner, Panel, space, Stack, Stat, Text } from '../../kit';

/** What a change would alter, before and after. */
export function Differences({ application }) {
  const { t } = useTranslation('cases');
  return (
    <Panel title={t('change.title')} gap={space.md}>
      {application.dropped_admins.map(name => (
        <Banner key={name} tone="warning" title={t('change.drops', { name })} />
      ))}
      {differencesOf({ ...application, holder: application.holder.details }, t).map(({ key, label, before, after }) => (
        <Stack key={key} role="group" aria-label={label} gap={space.xs}>
          <Text weight="semibold">{label}</Text>
          <Stat label={t('change.before')} value={before ?? t('change.absent')} />
          <Stat label={t('change.after')} value={after ?? t('change.removed')} />
        </Stack>
      ))}
    </Panel>
  );
}
