import { useTranslation } from 'react-i18next';
import { useIsOffline } from '../../hooks';
import { Banner, Button, Stack, Text } from '../../shared';
import { contentWidths, space } from '../../theme';
import { useDoubtNotice } from '../requests';

/** Keeps a wide page's pinned buttons from stretching across it. */
export const FOOTER_WIDTH = { width: '100%', maxWidth: contentWidths.narrow, alignSelf: 'center' };

/** A money form's pinned button, under its last failure or the reason that it is `blocked`. Offline, nothing is sent. */
export function SubmitFooter({ form, blocked, disabled, ...button }) {
  const { t } = useTranslation('cash');
  const isOffline = useIsOffline();
  const reason = useDoubtNotice() ?? (isOffline ? t('offline') : blocked);
  return (
    <Stack gap={space.sm} style={FOOTER_WIDTH}>
      {Boolean(form.status) && <Banner tone="error" message={form.status} />}
      {Boolean(reason) && (
        <Text role="status" variant="small" tone="muted" align="center">
          {reason}
        </Text>
      )}
      <Button
        disabled={Boolean(reason || disabled)}
        loading={form.isSubmitting}
        onPress={form.submitForm}
        {...button}
      />
    </Stack>
  );
}
