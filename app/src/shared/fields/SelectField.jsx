import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '../basics/Icon';
import { Stack } from '../basics/layout';
import { Text } from '../basics/Text';
import { Tappable } from '../buttons/Tappable';
import { OptionSheet } from '../overlays/OptionSheet';
import { FieldFrame, useFieldStyles } from './FieldFrame';

/** `compact` is the ticket's style: lower, with the label inside the box. */
export function SelectField({ label, value, options, onChange, placeholder, compact, disabled, error, ...frame }) {
  const { t } = useTranslation('kit');
  const field = useFieldStyles();
  const [isOpen, setIsOpen] = useState(false);
  const chosen = options.find(option => option.value === value);
  const shown = chosen?.label ?? placeholder ?? t('choose');
  return (
    <FieldFrame label={!compact && label} error={error} {...frame}>
      <Tappable
        label={`${label}: ${shown}`}
        aria-haspopup="dialog"
        disabled={disabled}
        onPress={() => setIsOpen(true)}
        style={[field.box, compact && field.compact, error && field.invalid, disabled && field.disabled]}
      >
        <Stack gap={0} grow>
          {compact && (
            <Text variant="caption" tone="muted" numberOfLines={1}>
              {label}
            </Text>
          )}
          <Text
            variant={compact ? 'label' : 'lead'}
            weight={compact ? 'semibold' : 'regular'}
            tone={chosen ? 'text' : 'muted'}
            numberOfLines={1}
          >
            {shown}
          </Text>
        </Stack>
        <Icon
          name="menu-down"
          tone="muted"
          size={compact ? 16 : 22}
          style={compact && { position: 'absolute', right: 6, bottom: 6 }}
        />
      </Tappable>
      <OptionSheet
        visible={isOpen}
        title={label}
        options={options}
        value={value}
        onChange={onChange}
        onClose={() => setIsOpen(false)}
      />
    </FieldFrame>
  );
}
