import { makeStyles, radius, sizes, space } from '../../theme';
import { Icon } from '../basics/Icon';
import { Stack } from '../basics/layout';
import { Text } from '../basics/Text';
import { RadioField } from './RadioField';

/** One card for each of a few choices that need explaining. */
export function RadioGroup(field) {
  const styles = useStyles();
  const styleOf = (option, isChosen) => [styles.card, isChosen && styles.chosen];
  // The hint of a disabled choice says why, so it alone is not faded.
  const faded = option => option.disabled && styles.disabled;
  return (
    <RadioField {...field} style={{ gap: space.sm }} styleOf={styleOf}>
      {(option, isChosen) => (
        <>
          {option.icon && <Icon name={option.icon} size={24} style={faded(option)} />}
          <Stack gap={2} grow>
            <Text weight="semibold" style={faded(option)}>
              {option.label}
            </Text>
            {Boolean(option.hint) && (
              <Text variant="small" tone="muted">
                {option.hint}
              </Text>
            )}
          </Stack>
          <Icon
            name={isChosen ? 'radiobox-marked' : 'radiobox-blank'}
            tone={isChosen ? 'text' : 'muted'}
            style={faded(option)}
          />
        </>
      )}
    </RadioField>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  card: {
    minHeight: sizes.field,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.panel,
    backgroundColor: colors.panel,
    outlineOffset: 2,
  },
  chosen: { borderColor: colors.text },
  disabled: { opacity: 0.5 },
}));
