import { textLength } from '@ideas/contract';
import { Input } from 'heroui-native/input';
import type { ReactElement, Ref } from 'react';
import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';
import { type TextInput, type TextInputProps, View } from 'react-native';
import { tv } from 'tailwind-variants';
import { Text } from './text';

/** The counter appears once this much of the limit is used. */
const COUNT_FROM = 0.8;

const input = tv({
  base: 'min-h-[52px] rounded-[14px] border border-edge bg-card px-4 py-3 text-[16px] text-ink shadow-none outline-0 focus:border-amber',
  variants: {
    invalid: { true: 'border-alert focus:border-alert' },
    multiline: { true: 'min-h-32' },
  },
});

export interface FieldProps extends TextInputProps {
  label: string;
  /** Keeps the label for screen readers only. */
  hideLabel?: boolean;
  hint?: string;
  error?: string;
  /** Shows a counter near this length. It never cuts off what was typed. */
  limit?: number;
  ref?: Ref<TextInput>;
}

export function Field(props: FieldProps): ReactElement {
  const { label, hideLabel, hint, error, limit, className, ...inputProps } = props;
  const length = limit ? textLength(props.value ?? '') : 0;
  const showsCount = limit !== undefined && length >= limit * COUNT_FROM;
  const note = error ?? hint;
  return (
    <View className="gap-1.5">
      {!hideLabel && (
        <Text aria-hidden variant="label">
          {label}
        </Text>
      )}
      <Input
        aria-label={label}
        aria-invalid={Boolean(error)}
        textAlignVertical={props.multiline ? 'top' : 'center'}
        className={input({ invalid: Boolean(error), multiline: props.multiline, className })}
        style={{ fontFamily: 'System' }}
        {...inputProps}
      />
      {(note || showsCount) && (
        <View className="flex-row gap-3">
          <Text
            variant="detail"
            color={error ? 'alert' : 'soft'}
            role={error ? 'alert' : undefined}
            className="flex-1"
          >
            {note}
          </Text>
          {showsCount && (
            <Text variant="detail" color={length > limit ? 'alert' : 'soft'}>
              {length.toLocaleString('en')}/{limit.toLocaleString('en')}
            </Text>
          )}
        </View>
      )}
    </View>
  );
}

interface FormFieldProps<Values extends FieldValues, Output>
  extends Omit<FieldProps, 'value' | 'error' | 'ref'> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/** A `Field` bound to react-hook-form. */
export function FormField<Values extends FieldValues, Output>({
  control,
  name,
  onChangeText,
  ...props
}: FormFieldProps<Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <Field
      ref={field.ref}
      value={field.value ?? ''}
      error={fieldState.error?.message}
      onBlur={field.onBlur}
      onChangeText={(value) => {
        field.onChange(value);
        onChangeText?.(value);
      }}
      {...props}
    />
  );
}
