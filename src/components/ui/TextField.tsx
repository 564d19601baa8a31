import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useContext, useState, type ReactNode, type Ref } from 'react';
import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { recordUserInput } from '@/store/feedback';
import { fonts, MAX_FONT_SCALE, usePalette } from '@/theme';

import { IconButton } from './Button';
import { Field, useInputStyles, type FieldProps } from './Field';
import { Icon, type IconSource } from './Icon';
import { IsInSheetContext } from './Sheet';

export interface TextFieldProps extends FieldProps, TextInputProps {
  icon?: IconSource;
  trailing?: ReactNode;
  /** Draws the border in the page's quiet colour, for search and composers. */
  isSubtle?: boolean;
  ref?: Ref<TextInput>;
}

export const TextField = (props: TextFieldProps) => {
  const {
    label,
    isLabelHidden,
    labelAction,
    hint,
    error,
    icon,
    trailing,
    isSubtle,
    ...inputProps
  } = props;
  const { t } = useTranslation();
  const palette = usePalette();
  const inputStyles = useInputStyles();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  // A sheet follows the keyboard only for its own input component.
  const Input = useContext(IsInSheetContext)
    ? (BottomSheetTextInput as unknown as typeof TextInput)
    : TextInput;

  return (
    <Field
      label={label}
      isLabelHidden={isLabelHidden}
      labelAction={labelAction}
      hint={hint}
      error={error}
    >
      <View
        style={[
          inputStyles.box,
          isSubtle && { borderColor: palette.border, minHeight: 46 },
          !!error && inputStyles.invalid,
          isFocused && !error && inputStyles.focused,
        ]}
      >
        {icon && <Icon source={icon} color="mutedText" />}
        <Input
          aria-label={label}
          placeholderTextColor={palette.mutedText}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          {...inputProps}
          secureTextEntry={props.secureTextEntry && !isRevealed}
          onChangeText={text => {
            recordUserInput();
            props.onChangeText?.(text);
          }}
          onFocus={event => {
            setIsFocused(true);
            props.onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            props.onBlur?.(event);
          }}
          style={[
            styles.input,
            { color: palette.text },
            props.multiline && styles.multiline,
            props.style,
          ]}
        />
        {(props.secureTextEntry || trailing) && (
          <View style={styles.trailing}>
            {trailing ?? (
              <IconButton
                icon={isRevealed ? EyeOff : Eye}
                label={isRevealed ? t('hidePassword') : t('showPassword')}
                color="mutedText"
                onPress={() => setIsRevealed(!isRevealed)}
              />
            )}
          </View>
        )}
      </View>
    </Field>
  );
};

export interface FormFieldProps<Values extends FieldValues> {
  control: Control<Values, unknown, FieldValues>;
  name: Path<Values>;
}

export const FormTextField = <Values extends FieldValues>({
  control,
  name,
  ...props
}: FormFieldProps<Values> & TextFieldProps) => {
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
      error={fieldState.error?.message}
    />
  );
};

interface SearchFieldProps {
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
  autoFocus?: boolean;
}

export const SearchField = (props: SearchFieldProps) => {
  const { t } = useTranslation();
  const clearButton = (
    <IconButton
      icon={X}
      label={t('clear')}
      color="mutedText"
      onPress={() => props.onChangeText('')}
    />
  );

  return (
    <TextField
      {...props}
      label={props.placeholder}
      isLabelHidden
      isSubtle
      icon={Search}
      returnKeyType="search"
      autoCorrect={false}
      maxLength={100}
      trailing={props.value ? clearButton : undefined}
    />
  );
};

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    paddingVertical: 11,
    paddingHorizontal: 0,
    fontFamily: fonts.regular,
    fontSize: 15,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: 104, lineHeight: 22, textAlignVertical: 'top' },
  trailing: { marginRight: -10 },
});
