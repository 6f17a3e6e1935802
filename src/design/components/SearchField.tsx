import { StyleSheet, View } from 'react-native';

import { MagnifyingGlassIcon, XCircleIcon } from '../icons';
import { iconSizes, MIN_TOUCH_TARGET_SIZE, useDesignTheme } from '../theme';
import { IconAction } from './IconAction';
import { InputField, type InputFieldProps } from './InputField';

type SearchFieldProps = InputFieldProps & {
  value: string;
  clearLabel?: string;
  onChangeText: (text: string) => void;
};

export function SearchField({
  clearLabel = 'Clear search',
  leading,
  trailing,
  ...fieldProps
}: SearchFieldProps) {
  const { colors } = useDesignTheme();
  const searchIcon = (
    <View style={styles.icon}>
      <MagnifyingGlassIcon size={iconSizes.field} weight="bold" color={colors.onSurfaceVariant} />
    </View>
  );
  const clearButton = (
    <IconAction
      icon={XCircleIcon}
      label={clearLabel}
      color="onSurfaceVariant"
      size={iconSizes.field}
      weight="fill"
      onPress={() => fieldProps.onChangeText('')}
    />
  );

  return (
    <InputField
      placeholder={fieldProps.label}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      enterKeyHint="search"
      {...fieldProps}
      leading={leading ?? searchIcon}
      trailing={
        <>
          {trailing}
          {fieldProps.value !== '' && clearButton}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({ icon: { width: MIN_TOUCH_TARGET_SIZE, alignItems: 'center' } });
