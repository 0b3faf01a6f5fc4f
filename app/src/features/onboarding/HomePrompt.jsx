import { stageOf } from '@brolga/core/onboarding/stage';
import { useTranslation } from 'react-i18next';
import { openPath, pathTo } from '../../navigation';
import { Banner } from '../../shared';
import { useApplications } from './queries';

/** Tells Home where an application stands, for as long as one is under way. */
export function HomePrompt() {
  const { t } = useTranslation('onboarding');
  const { stage, application } = stageOf(useApplications().data ?? []);
  if (!application) return null;
  const name = (application.kind !== 'identity' && application.name) || t(`names.${application.kind}`);
  return (
    <Banner
      tone={stage === 'fix' ? 'warning' : 'gold'}
      icon={stage === 'wait' ? 'clock-outline' : undefined}
      title={t(`stages.${stage}.title`)}
      message={`${name} · ${t(`statuses.${application.status}`)}`}
      action={{ title: t('seeProgress'), onPress: () => openPath(pathTo.onboarding()) }}
    />
  );
}
