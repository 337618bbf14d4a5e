import { cn } from '@gluestack-ui/utils/nativewind-utils';
import type { ReactElement, Ref } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { TextInput, type TextInputProps } from 'react-native';
import { usePalette } from '../../theme';
import { Field, type FieldProps } from './Field';
import { Text } from './Text';

export interface TextFieldProps extends FieldProps, TextInputProps {
  /** Shows "12/40". Longer text is not cut off: the form's own rule refuses it. */
  limit?: number;
  ref?: Ref<TextInput>;
}

function Counter({ text, limit }: { text: string; limit: number }): ReactElement {
  const length = [...text.trim()].length;
  return (
    <Text
      variant="label"
      tone={length > limit ? 'danger' : 'soft'}
      className="font-normal"
    >{`${length}/${limit}`}</Text>
  );
}

export function TextField({ label, hint, error, limit, className, ...input }: TextFieldProps): ReactElement {
  const palette = usePalette();
  const counter = limit && input.value ? <Counter text={input.value} limit={limit} /> : undefined;
  return (
    <Field {...{ label, hint, error, counter, className }}>
      <TextInput
        aria-label={label}
        aria-invalid={!!error}
        accessibilityHint={error ?? hint}
        placeholderTextColor={palette.soft}
        cursorColor={palette.primary}
        textAlignVertical={input.multiline ? 'top' : 'center'}
        className={cn(
          'rounded-input border bg-field px-3.5 py-3 text-[16px] text-ink web:outline-none web:placeholder-shown:text-ink',
          input.multiline ? 'min-h-24' : 'min-h-[52px]',
          error ? 'border-danger focus:border-danger' : 'border-soft/25 focus:border-primary',
        )}
        {...input}
      />
    </Field>
  );
}

interface FormTextFieldProps<Values extends FieldValues, Output> extends Omit<
  TextFieldProps,
  'value' | 'onChangeText' | 'onBlur' | 'ref'
> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/** Shows the form's error message as it stands, unless `error` gives another. */
export function FormTextField<Values extends FieldValues, Output = Values>({
  control,
  name,
  error,
  ...props
}: FormTextFieldProps<Values, Output>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      {...props}
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={error ?? fieldState.error?.message}
    />
  );
}
