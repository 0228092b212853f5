import { type ReactNode, use, useState } from 'react';
import { type FieldValues, useController, type UseControllerProps } from 'react-hook-form';
import { TextInput, type TextInputProps } from 'react-native';
import { RADIUS } from '@/constants/layout';
import { TEXT_STYLES } from '@/constants/typography';
import { SheetContext } from '@/contexts/sheet';
import { useSpokenOnIos } from '@/hooks/announce';
import { themedStyles, usePalette } from '@/hooks/theme';
import { AppText } from './AppText';
import { Column, Row } from './Layout';
import { SheetTextInput } from './SheetTextInput';

export interface TextFieldProps extends TextInputProps {
  label: string;
  error?: string;
  /** Large, centred and spaced, for a code. */
  code?: boolean;
}

export function TextField({ label, error, code, onBlur, ...input }: TextFieldProps): ReactNode {
  const styles = useStyles();
  const colors = usePalette();
  const [focused, setFocused] = useState(false);
  const Input = use(SheetContext) ? SheetTextInput : TextInput;
  useSpokenOnIos(error);
  return (
    <Column gap={6} style={styles.field}>
      <Row>
        <AppText variant="label" color="body" fill>
          {label}
        </AppText>
        {input.multiline && (
          <AppText variant="caption">
            {input.value?.length ?? 0}/{input.maxLength}
          </AppText>
        )}
      </Row>
      <Input
        aria-label={label}
        aria-invalid={Boolean(error)}
        placeholderTextColor={colors.muted}
        maxFontSizeMultiplier={2}
        {...input}
        onFocus={() => setFocused(true)}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          input.multiline && styles.multiline,
          code && styles.code,
          focused && styles.focused,
          Boolean(error) && styles.invalid,
        ]}
      />
      {error ? (
        <AppText variant="detail" color="danger" role="alert" aria-live="polite">
          {error}
        </AppText>
      ) : null}
    </Column>
  );
}

type FormFieldProps<Values extends FieldValues> = TextFieldProps &
  Pick<UseControllerProps<Values>, 'control' | 'name' | 'rules'>;

/** A text field of a react-hook-form form. */
export function FormField<Values extends FieldValues>({
  control,
  name,
  rules,
  error,
  ...props
}: FormFieldProps<Values>): ReactNode {
  const { field, fieldState } = useController({ control, name, rules });
  return (
    <TextField
      {...props}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message ?? error}
    />
  );
}

const useStyles = themedStyles((colors) => ({
  field: { alignSelf: 'stretch' },
  input: {
    minHeight: 52,
    paddingHorizontal: 14,
    paddingVertical: 12,
    borderRadius: RADIUS.medium,
    borderWidth: 1.5,
    borderColor: colors.strongLine,
    outlineWidth: 0,
    outlineStyle: 'solid',
    backgroundColor: colors.surface,
    color: colors.heading,
    fontFamily: TEXT_STYLES.body.fontFamily,
    fontSize: 16,
  },
  multiline: { minHeight: 80, textAlignVertical: 'top' },
  code: {
    fontFamily: TEXT_STYLES.strong.fontFamily,
    fontSize: 20,
    letterSpacing: 4,
    textAlign: 'center',
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
}));
