import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, ErrorState, IconButton, Row, space, Stack, Tabs, useTheme } from '../../kit';

function labelledDocuments({ kind, details, documents }, t) {
  const named = [
    [details.evidence, t('fields.evidence')],
    [details.document, t('fields.document', { context: kind })],
    [details.document_back, t('fields.document_back')],
    ...details.people.map(person => [person.document, person.legal_name]),
  ];
  return named.flatMap(([id, label]) =>
    documents.filter(document => document.id === id).map(document => ({ ...document, value: id, label })),
  );
}

function Photo({ url, label, quarterTurns }) {
  const { t } = useTranslation('cases');
  const [hasFailed, setHasFailed] = useState(false);
  if (hasFailed) return <ErrorState title={t('documents.failed')} onRetry={() => setHasFailed(false)} />;
  const [width, height] = quarterTurns % 2 ? ['100cqh', '100cqw'] : ['100cqw', '100cqh'];
  const centred = { position: 'absolute', top: '50%', left: '50%', translate: '-50% -50%', objectFit: 'contain' };
  return (
    <div style={{ position: 'absolute', inset: space.lg, containerType: 'size' }}>
      <img
        src={url}
        alt={label}
        onError={() => setHasFailed(true)}
        style={{ ...centred, width, height, rotate: `${quarterTurns * 90}deg` }}
      />
    </div>
  );
}

function Pdf({ url, label, onOpen }) {
  const { t } = useTranslation('cases');
  // Without a viewer, a frame would save the document to the reviewer's disk unasked.
  if (!navigator.pdfViewerEnabled) {
    return (
      <EmptyState
        icon="file-pdf-box"
        title={t('documents.noViewer')}
        action={{ title: t('documents.open'), onPress: onOpen }}
      />
    );
  }
  return <iframe src={`${url}#navpanes=0&view=FitH`} title={label} style={{ flex: 1, border: 0 }} />;
}

/** Shows one document at a time, so that the log holds only those that were really looked at. */
export function DocumentViewer({ application }) {
  const { t } = useTranslation('cases');
  const { colors } = useTheme();
  const [{ id, quarterTurns = 0 }, setView] = useState({});
  const documents = labelledDocuments(application, t);
  const shown = documents.find(document => document.id === id) ?? documents[0];
  if (!shown) return <EmptyState icon="file-hidden" title={t('documents.none')} style={{ flex: 1 }} />;

  const url = `/v1/console/documents/${shown.id}`;
  const openInTab = () => window.open(url, '_blank', 'noopener');
  const Content = shown.content_type === 'application/pdf' ? Pdf : Photo;
  return (
    <Stack grow gap={0}>
      <Tabs
        label={t('documents.label')}
        options={documents}
        value={shown.id}
        onChange={chosen => setView({ id: chosen })}
        trailing={
          <Row gap={0}>
            {Content === Photo && (
              <IconButton
                icon="rotate-right"
                label={t('documents.rotate')}
                onPress={() => setView({ id, quarterTurns: quarterTurns + 1 })}
              />
            )}
            <IconButton icon="open-in-new" label={t('documents.open')} onPress={openInTab} />
          </Row>
        }
      />
      <Stack grow style={{ backgroundColor: colors.panel }}>
        <Content key={shown.id} url={url} label={shown.label} quarterTurns={quarterTurns} onOpen={openInTab} />
      </Stack>
    </Stack>
  );
}
