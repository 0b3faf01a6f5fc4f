import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button, Divider, PageSkeleton, QueryView, ScrollBody, Section, Stack, Text } from '../../shared';
import { contentWidths, space } from '../../theme';
import { useAcceptDisclosure, useDisclosure } from './queries';

const NEAR_END = 32;
const FOOTER = { width: '100%', maxWidth: contentWidths.regular, alignSelf: 'center', paddingVertical: space.md };

/** Whether a scroll view's end has been on screen, and the props that watch for it. A short document needs no scrolling. */
function useHasSeenEnd() {
  const [hasSeenEnd, setHasSeenEnd] = useState(false);
  const measures = useRef({ offset: 0 });
  function measure(change) {
    const { offset, window, content } = Object.assign(measures.current, change);
    if (window > 0 && content > 0 && offset + window >= content - NEAR_END) setHasSeenEnd(true);
  }
  const watchers = {
    scrollEventThrottle: 16,
    onScroll: ({ nativeEvent }) => measure({ offset: nativeEvent.contentOffset.y }),
    onLayout: ({ nativeEvent }) => measure({ window: nativeEvent.layout.height }),
    onContentSizeChange: (width, height) => measure({ content: height }),
  };
  return [hasSeenEnd, watchers];
}

function Reading({ disclosure, onAccepted }) {
  const { t } = useTranslation('disclosures');
  const [hasSeenEnd, watchers] = useHasSeenEnd();
  const accept = useAcceptDisclosure(onAccepted);
  return (
    <Stack gap={0} grow>
      <ScrollBody width="regular" role="document" aria-label={disclosure.title} {...watchers}>
        <Stack gap={2}>
          <Text variant="price" heading>
            {disclosure.title}
          </Text>
          <Text variant="small" tone="muted">
            {t('version', { version: disclosure.version })}
          </Text>
        </Stack>
        {Boolean(disclosure.accepted_version) && (
          <Banner message={t('changed', { version: disclosure.accepted_version })} />
        )}
        <Banner tone="risk" title={disclosure.summary} />
        {disclosure.sections.map(({ heading, paragraphs }) => (
          <Section key={heading} title={heading}>
            {paragraphs.map(paragraph => (
              <Text key={paragraph}>{paragraph}</Text>
            ))}
          </Section>
        ))}
      </ScrollBody>
      <Divider />
      <Stack gap={space.sm} padded style={FOOTER}>
        {accept.isError && <Banner tone="error" message={accept.error.message} />}
        {!hasSeenEnd && (
          <Text variant="small" tone="muted" align="center">
            {t('readOn')}
          </Text>
        )}
        <Button
          title={t('accept')}
          disabled={!hasSeenEnd}
          loading={accept.isPending}
          onPress={() => accept.mutate(disclosure)}
        />
      </Stack>
    </Stack>
  );
}

/** Fills its parent with a document until the current version has been read and accepted, then shows `children`. */
export function DisclosureGate({ kind, onAccepted, children = null }) {
  const query = useDisclosure(kind);
  if (query.data?.accepted) return children;
  return (
    <QueryView query={query} skeleton={<PageSkeleton padded />}>
      {disclosure => <Reading key={disclosure.version} disclosure={disclosure} onAccepted={onAccepted} />}
    </QueryView>
  );
}
