import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Option } from './Chip';
import { Field, useInputStyles, type PickerFieldProps } from './Field';
import { Icon, type IconSource } from './Icon';
import { ChoiceRow } from './ListRow';
import { Sheet } from './Sheet';
import { Column } from './Stack';
import { Text } from './Text';
import type { FormFieldProps } from './TextField';
import { Touchable } from './Touchable';

interface PickerButtonProps {
  label: string;
  valueText: string | undefined;
  placeholder?: string;
  icon?: IconSource;
  isInvalid?: boolean;
  onPress: () => void;
}

/** Looks like an input, and opens a picker. */
export const PickerButton = (props: PickerButtonProps) => {
  const { label, valueText, placeholder, icon = ChevronDown, isInvalid, onPress } = props;
  const { t } = useTranslation();
  const inputStyles = useInputStyles();
  const shownText = valueText ?? placeholder ?? t('choose');

  return (
    <Touchable
      aria-label={`${label}: ${shownText}`}
      onPress={onPress}
      style={[inputStyles.box, styles.pickerButton, isInvalid && inputStyles.invalid]}
    >
      <Text color={valueText ? 'text' : 'mutedText'}>{shownText}</Text>
      <Icon source={icon} color="mutedText" />
    </Touchable>
  );
};

export interface SelectOption<Value> extends Option<Value> {
  description?: string;
  leading?: ReactNode;
}

interface SelectProps<Value> {
  options: readonly SelectOption<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}

interface OptionSheetProps<Value> extends SelectProps<Value> {
  title: string;
  isOpen: boolean;
  onClose: () => void;
}

export const OptionSheet = <Value,>(props: OptionSheetProps<Value>) => {
  const { options, value, onChange, ...sheetProps } = props;

  return (
    <Sheet {...sheetProps}>
      <Column gap="none">
        {options.map(option => (
          <ChoiceRow
            key={String(option.value)}
            role="radio"
            title={option.label}
            subtitle={option.description}
            leading={option.leading}
            isChecked={option.value === value}
            onPress={() => {
              sheetProps.onClose();
              onChange(option.value);
            }}
          />
        ))}
      </Column>
    </Sheet>
  );
};

type SelectFieldProps<Value> = PickerFieldProps & SelectProps<Value> & { placeholder?: string };

export const SelectField = <Value,>(props: SelectFieldProps<Value>) => {
  const { options, value, onChange, placeholder, ...fieldProps } = props;
  const [isOpen, setIsOpen] = useState(false);

  return (
    <Field {...fieldProps}>
      <PickerButton
        label={props.label}
        valueText={options.find(option => option.value === value)?.label}
        placeholder={placeholder}
        isInvalid={!!props.error}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        title={props.label}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        options={options}
        value={value}
        onChange={onChange}
      />
    </Field>
  );
};

export const FormSelectField = <Values extends FieldValues, Value>({
  control,
  name,
  ...props
}: FormFieldProps<Values> & Omit<SelectFieldProps<Value>, 'value' | 'onChange'>) => {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });

  return (
    <SelectField
      {...props}
      focusRef={ref}
      value={value}
      onChange={onChange}
      error={fieldState.error?.message}
    />
  );
};

const styles = StyleSheet.create({ pickerButton: { justifyContent: 'space-between' } });
