import { answersOf } from '@brolga/core/onboarding/answers';
import { useTranslation } from 'react-i18next';
import { openPath, pathTo } from '../../navigation';
import { ListSkeleton, Panel, QueryView, Section, Stat, TextLink } from '../../shared';
import { space } from '../../theme';
import { useIdentity } from './queries';

function VerifiedIdentity() {
  const { t } = useTranslation('onboarding');
  return (
    <Section title={t('profile.title')}>
      <QueryView query={useIdentity()} skeleton={<ListSkeleton rows={3} avatar={false} />} quiet>
        {identity => (
          <Panel gap={space.md}>
            {answersOf(identity, 'identity', t).map(({ field, ...answer }) => (
              <Stat key={field} {...answer} />
            ))}
          </Panel>
        )}
      </QueryView>
      <TextLink title={t('profile.update')} icon="arrow-right" onPress={() => openPath(pathTo.onboarding())} />
    </Section>
  );
}

export const ProfileIdentity = ({ user }) => (user.status === 'verified' ? <VerifiedIdentity /> : null);
