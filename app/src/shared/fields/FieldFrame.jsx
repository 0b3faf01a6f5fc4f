import { makeStyles, radius, sizes, space, typeScale } from '../../theme';
import { Stack } from '../basics/layout';
import { Text } from '../basics/Text';
import { useAnnouncement } from '../useAnnouncement';
import { useErrorInView } from './FormScroller';

export function FieldError({ children }) {
  useAnnouncement([children]);
  if (!children) return null;
  return (
    <Text role="alert" variant="small" tone="danger">
      {children}
    </Text>
  );
}

/** A label above a control, and its error or hint below. */
export function FieldFrame({ label, hint, error, attempt, grow, style, children }) {
  return (
    <Stack ref={useErrorInView(error, attempt)} gap={6} grow={grow} style={style}>
      {Boolean(label) && (
        <Text variant="label" weight="semibold">
          {label}
        </Text>
      )}
      {children}
      <FieldError>{error}</FieldError>
      {Boolean(hint) && !error && (
        <Text variant="small" tone="muted">
          {hint}
        </Text>
      )}
    </Stack>
  );
}

export const useFieldStyles = makeStyles(({ colors }) => ({
  box: {
    minHeight: sizes.field,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: 14,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.clear,
    backgroundColor: colors.field,
  },
  compact: { minHeight: sizes.touch, gap: 0, paddingHorizontal: 10, borderRadius: radius.chip },
  focused: { borderColor: colors.text },
  invalid: { borderColor: colors.danger },
  disabled: { opacity: 0.5 },
  // The box shows the focus, so the browser's own ring is dropped.
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    padding: 0,
    fontFamily: typeScale.body.fontFamily,
    fontSize: typeScale.lead.fontSize,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
}));
