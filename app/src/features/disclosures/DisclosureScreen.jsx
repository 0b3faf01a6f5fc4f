import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsOffline } from '../../hooks';
import { WebPage } from '../../services/device/WebPage';
import { Banner, EmptyState, ErrorState, OfflineState, PageSkeleton, Screen, Stack } from '../../shared';
import { useTheme } from '../../theme';
import { DISCLOSURE_KINDS, documentUrl } from './queries';
import { useStanding } from './standing';

function Document({ kind, title }) {
  const { t } = useTranslation('disclosures');
  const { isDark } = useTheme();
  const isOffline = useIsOffline();
  const [state, setState] = useState('loading');

  if (isOffline && state !== 'shown') return <OfflineState />;
  if (state === 'failed')
    return <ErrorState error={{ message: t('unavailable') }} onRetry={() => setState('loading')} />;
  return (
    <>
      <WebPage
        title={title}
        uri={documentUrl(kind, isDark ? 'dark' : 'light')}
        onLoad={() => setState('shown')}
        onError={() => setState('failed')}
      />
      {state === 'loading' && (
        <View style={StyleSheet.absoluteFill}>
          <PageSkeleton padded />
        </View>
      )}
    </>
  );
}

export function DisclosureScreen({ route }) {
  const { t } = useTranslation('disclosures');
  const { kind } = route.params;
  const standing = useStanding(kind);
  return (
    <Screen title={t('title')} scroll={false}>
      {Boolean(standing) && (
        <Stack padded>
          <Banner tone="neutral" icon="file-sign" message={standing} />
        </Stack>
      )}
      {DISCLOSURE_KINDS.includes(kind) ? (
        <Document kind={kind} title={t(`names.${kind}`)} />
      ) : (
        <EmptyState icon="file-document-outline" title={t('unknown')} />
      )}
    </Screen>
  );
}
