import { useEffect, useState } from 'react';
import { Animated, View } from 'react-native';
import { makeStyles, radius, sizes, space } from '../../theme';
import { Icon } from '../basics/Icon';
import { Stack } from '../basics/layout';
import { Text } from '../basics/Text';
import { Tappable } from '../buttons/Tappable';
import { FieldError } from '../fields/FieldFrame';
import { useErrorInView } from '../fields/FormScroller';
import { animateTo } from '../motion';

const KNOB_TRAVEL = 20;

function Wording({ label, hint, weight }) {
  return (
    <Stack gap={2} grow>
      <Text weight={weight}>{label}</Text>
      {Boolean(hint) && (
        <Text variant="small" tone="muted">
          {hint}
        </Text>
      )}
    </Stack>
  );
}

export function Checkbox({ label, hint, value, onChange, error, attempt, disabled }) {
  const styles = useStyles();
  return (
    <View ref={useErrorInView(error, attempt)}>
      <Tappable
        role="checkbox"
        aria-checked={Boolean(value)}
        disabled={disabled}
        onPress={() => onChange(!value)}
        style={[styles.row, styles.checkbox, disabled && styles.disabled]}
      >
        <Icon name={value ? 'checkbox-marked' : 'checkbox-blank-outline'} size={22} tone={value ? 'text' : 'muted'} />
        <Wording label={label} hint={hint} />
      </Tappable>
      <FieldError>{error}</FieldError>
    </View>
  );
}

export function Switch({ label, hint, value, onChange, disabled }) {
  const styles = useStyles();
  const [shift] = useState(() => new Animated.Value(value ? KNOB_TRAVEL : 0));
  useEffect(() => {
    const slide = animateTo(shift, value ? KNOB_TRAVEL : 0);
    slide.start();
    return slide.stop;
  }, [shift, value]);

  return (
    <Tappable
      role="switch"
      aria-checked={Boolean(value)}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={[styles.row, disabled && styles.disabled]}
    >
      <Wording label={label} hint={hint} weight="semibold" />
      <View style={[styles.track, value && styles.trackOn]}>
        <Animated.View style={[styles.knob, { transform: [{ translateX: shift }] }]} />
      </View>
    </Tappable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  row: { minHeight: sizes.touch, flexDirection: 'row', alignItems: 'center', gap: space.md },
  checkbox: { alignItems: 'flex-start', gap: 10, paddingVertical: 11 },
  disabled: { opacity: 0.5 },
  track: { width: 44, height: 24, padding: 2, borderRadius: radius.pill, backgroundColor: colors.outline },
  trackOn: { backgroundColor: colors.primary },
  knob: { width: 20, height: 20, borderRadius: radius.pill, backgroundColor: colors.onPrimary },
}));
