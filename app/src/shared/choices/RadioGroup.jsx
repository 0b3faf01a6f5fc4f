import { makeStyles, radius, sizes, space } from '../../theme';
import { Icon } from '../basics/Icon';
import { Stack } from '../basics/layout';
import { Text } from '../basics/Text';
import { Tappable } from '../buttons/Tappable';
import { FieldFrame } from '../fields/FieldFrame';

/** One card for each of a few choices that need explaining. */
export function RadioGroup({ label, hideLabel, options, value, onChange, error, attempt, hint }) {
  const styles = useStyles();
  return (
    <FieldFrame label={!hideLabel && label} error={error} attempt={attempt} hint={hint}>
      <Stack role="radiogroup" aria-label={label} gap={space.sm}>
        {options.map(option => {
          const isChosen = option.value === value;
          return (
            <Tappable
              key={option.value}
              role="radio"
              aria-checked={isChosen}
              disabled={option.disabled}
              onPress={() => onChange(option.value)}
              style={[styles.card, isChosen && styles.chosen, option.disabled && styles.disabled]}
            >
              {option.icon && <Icon name={option.icon} size={24} />}
              <Stack gap={2} grow>
                <Text weight="semibold">{option.label}</Text>
                {Boolean(option.hint) && (
                  <Text variant="small" tone="muted">
                    {option.hint}
                  </Text>
                )}
              </Stack>
              <Icon name={isChosen ? 'radiobox-marked' : 'radiobox-blank'} tone={isChosen ? 'text' : 'muted'} />
            </Tappable>
          );
        })}
      </Stack>
    </FieldFrame>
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
  },
  chosen: { borderColor: colors.text },
  disabled: { opacity: 0.5 },
}));
