import { isEditable } from '@brolga/core/onboarding/kinds';
import { UPDATABLE_STEPS } from '@brolga/core/onboarding/steps';
import { STATUS_TONES } from '@brolga/core/onboarding/words';
import { useTranslation } from 'react-i18next';
import { openPath, pathTo } from '../../navigation';
import {
  Badge,
  Banner,
  Button,
  formatMoment,
  IconCircle,
  ListRow,
  Panel,
  Row,
  Text,
  TextLink,
  useConfirmDestructive,
} from '../../shared';
import { space } from '../../theme';
import { KIND_ICONS } from './kindIcons';
import { useStartChange, useWithdrawApplication } from './queries';

const UPDATE_PATHS = { home: pathTo.updateAddress, tax: pathTo.updateTax };

function WithdrawButton({ application }) {
  const { t } = useTranslation('onboarding');
  const confirm = useConfirmDestructive();
  const withdraw = useWithdrawApplication();
  const word = key => t(`withdraw.${key}`, { context: application.status });
  async function ask() {
    if (await confirm(word('title'), word('message'), word('action'))) withdraw.mutate(application);
  }
  return <Button title={word('action')} size="small" variant="outline" loading={withdraw.isPending} onPress={ask} />;
}

export function ApplicationCard({ application }) {
  const { t } = useTranslation('onboarding');
  const { kind, status, name, review_note: note } = application;
  const change = useStartChange();
  const kindName = application.amends_id ? t('change.title', { context: kind }) : t(`names.${kind}`);
  const progress =
    status === 'pending' &&
    (kind === 'individual' ? t('afterIdentity') : t('submittedAt', { time: formatMoment(application.submitted_at) }));

  return (
    <Panel role="group" aria-label={name ?? kindName} gap={2} style={{ paddingVertical: 2 }}>
      <ListRow
        padded={false}
        leading={<IconCircle icon={KIND_ICONS[kind]} fill="page" />}
        title={name ?? kindName}
        subtitle={name && kindName}
        status={<Badge title={t(`statuses.${status}`, { context: kind })} tone={STATUS_TONES[status]} />}
      />
      {Boolean(note) && <Banner tone="warning" title={t('reviewerSays')} message={note} />}
      {(isEditable(application) || (progress && kind !== 'identity')) && (
        <Row>
          <Text variant="small" tone="muted" grow>
            {progress}
          </Text>
          {kind !== 'identity' && <WithdrawButton application={application} />}
          {isEditable(application) && (
            <Button
              title={t(status === 'draft' ? 'resume' : 'fix')}
              size="small"
              onPress={() => openPath(pathTo.application(application.id))}
            />
          )}
        </Row>
      )}
      {status === 'approved' && (
        <Row wrap gap={0} style={{ columnGap: space.lg }}>
          {UPDATABLE_STEPS[kind].map(step => (
            <TextLink
              key={step}
              title={t(`update.${step}`)}
              variant="small"
              onPress={() => openPath(UPDATE_PATHS[step](application.id))}
            />
          ))}
          <TextLink
            title={t('change.name')}
            variant="small"
            disabled={change.isPending}
            onPress={() => change.mutate(application.id)}
          />
        </Row>
      )}
    </Panel>
  );
}
