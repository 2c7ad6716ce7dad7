import type {ReactElement} from 'react';
import {createStyles, radius, spacing} from '../../theme';
import {Touchable} from '../buttons/Touchable';
import {Icon, type IconName} from '../Icon';
import {Text} from '../Text';
import {Field, type FieldProps} from './Field';

interface SelectFieldProps extends FieldProps {
  value: string | null | undefined;
  placeholder?: string;
  icon?: IconName;
  onPress: () => void;
}

/** Looks like a TextField, and opens a picker. */
export function SelectField({
  value,
  placeholder = 'Choose',
  icon = 'chevron-down',
  onPress,
  ...fieldProps
}: SelectFieldProps): ReactElement {
  const styles = useStyles();
  const text = value || placeholder;
  return (
    <Field {...fieldProps}>
      <Touchable
        aria-label={`${fieldProps.label}: ${text}`}
        onPress={() => onPress()}
        style={styles.box}>
        <Text color={value ? 'text' : 'muted'} numberOfLines={1} fill>
          {text}
        </Text>
        <Icon name={icon} color="muted" />
      </Touchable>
    </Field>
  );
}

const useStyles = createStyles(({colors}) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 48,
    paddingHorizontal: 14,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
}));
