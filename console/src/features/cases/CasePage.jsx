import { queueOf } from '@brolga/core/onboarding/kinds';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Divider,
  EmptyState,
  formatMoment,
  QueryView,
  Row,
  ScrollBody,
  Section,
  Stack,
  Tabs,
  Timeline,
  useIsDesktop,
} from '../../kit';
import { CaseStatus, OpenButton, Page, useData, useOpen } from '../../parts';
import { optionsIn } from '../../parts/fields';
import { CaseForm } from './CaseForm';
import { Decision } from './Decision';
import { DocumentViewer } from './DocumentViewer';

const EVENT_LOOKS = {
  pending: { icon: 'send-outline', tone: 'muted' },
  more_needed: { icon: 'help', tone: 'gold' },
  rejected: { icon: 'close', tone: 'loss' },
};

function History({ history }) {
  const { t } = useTranslation('cases');
  const steps = history.map(({ status, at, actor, note }) => ({
    ...EVENT_LOOKS[status],
    title: t(`events.${status}`),
    detail: [actor, note].filter(Boolean).join(': '),
    time: formatMoment(at),
  }));
  return (
    <Section title={t('history')}>
      <Timeline label={t('history')} steps={steps} />
    </Section>
  );
}

/** The form, its documents and the checklist, side by side. */
/** Side by side, or one at a time in a narrow window. The decision stays mounted, so that it keeps its ticks. */
function Panes({ application, onDecided }) {
  const { t } = useTranslation('cases');
  const isDesktop = useIsDesktop();
  const [pane, setPane] = useState('form');
  const styleOf = (name, onDesktop) => (isDesktop ? onDesktop : { flex: 1, display: name === pane ? 'flex' : 'none' });
  return (
    <>
      {!isDesktop && <Tabs label={t('title')} options={optionsIn(t, 'panes')} value={pane} onChange={setPane} />}
      <Row grow gap={0} align="stretch">
        <Stack style={styleOf('form', { width: '27%' })}>
          <CaseForm application={application} />
        </Stack>
        {isDesktop && <Divider vertical />}
        {(isDesktop || pane === 'documents') && <DocumentViewer application={application} />}
        {isDesktop && <Divider vertical />}
        <Stack style={styleOf('decision', { width: 320 })}>
          <ScrollBody>
            {application.status === 'pending' && <Decision application={application} onDecided={onDecided} />}
            <History history={application.history} />
          </ScrollBody>
        </Stack>
      </Row>
    </>
  );
}

export function CasePage({ params }) {
  const { t } = useTranslation('cases');
  const open = useOpen();
  const query = useData(`/console/cases/${params.id}`);
  const shown = query.data;
  const backToQueue = () => open(`/${queueOf(shown?.kind ?? 'identity')}`);

  if (query.error?.code === 'not_found') {
    return (
      <Page title={t('title')} onBack={backToQueue}>
        <EmptyState role="status" title={t('gone.title')} message={t('gone.message')} />
      </Page>
    );
  }
  return (
    <Page
      scroll={false}
      title={shown?.name ?? t('title')}
      subtitle={shown && `${t(`kinds.${shown.kind}`)} · ${shown.holder.email}`}
      onBack={backToQueue}
      actions={
        shown && (
          <>
            <CaseStatus {...shown} />
            <OpenButton title={t('customer')} size="medium" variant="secondary" path={`/customers/${shown.user_id}`} />
          </>
        )
      }
    >
      <Divider />
      <QueryView query={query}>
        {application => (
          // A resubmission must not inherit the ticks made for the one before.
          <Panes key={application.revision} application={application} onDecided={backToQueue} />
        )}
      </QueryView>
    </Page>
  );
}
