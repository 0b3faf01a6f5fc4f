import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { sizes, space, useIsDesktop } from '../../theme';
import { Row, Stack } from '../basics/layout';
import { Text } from '../basics/Text';
import { IconButton } from '../buttons/IconButton';
import { BackContext } from '../kitContext';

/** A back chevron, a title and actions. `children` take the title's place. */
export function Toolbar({ title, subtitle, subtitleLines = 1, actions, onBack, children }) {
  const { t } = useTranslation('kit');
  const screenBack = useContext(BackContext);
  const isDesktop = useIsDesktop();
  const goBack = onBack === undefined ? screenBack : onBack;
  const isCentred = Boolean(goBack) && !children && !isDesktop;
  // The bar never scrolls away and has one line for its title, so its text grows only a little.
  const line = { align: isCentred ? 'center' : 'left', numberOfLines: 1, maxFontSizeMultiplier: 1.3 };
  return (
    <Row gap={0} style={[styles.bar, !goBack && styles.withoutBack]}>
      {goBack && (
        <Row style={isCentred && styles.side}>
          <IconButton icon="chevron-left" size={28} label={t('back')} onPress={goBack} />
        </Row>
      )}
      <Stack gap={0} grow={!isCentred} style={styles.middle}>
        {children ?? (
          <Text variant="title" heading={title ? 1 : false} {...line}>
            {title}
          </Text>
        )}
        {Boolean(subtitle) && (
          <Text variant="small" tone="muted" {...line} numberOfLines={subtitleLines}>
            {subtitle}
          </Text>
        )}
      </Stack>
      <Row gap={0} justify="flex-end" style={isCentred && styles.side}>
        <Row gap={0} style={isCentred && styles.counterweight}>
          {actions}
        </Row>
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: sizes.toolbar, paddingRight: 6, paddingVertical: space.xs },
  withoutBack: { paddingLeft: space.gutter },
  side: { flexGrow: 1, minWidth: sizes.touch },
  // As wide as Back, so that a title without actions is still in the centre.
  counterweight: { minWidth: sizes.touch - 6 },
  middle: { flexShrink: 1 },
});
