import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';
import { useAnnouncement } from '../useAnnouncement';
import { InputField, type InputFieldProps } from './InputField';
import { ThemedText } from './ThemedText';

type FormFieldProps = InputFieldProps & { errorMessage?: string; hint?: string };

/** An input with its label above, and its error and hint below. */
export function FormField({ errorMessage, hint, ...fieldProps }: FormFieldProps) {
  useAnnouncement(errorMessage);
  return (
    <View style={styles.container}>
      <ThemedText aria-hidden variant="control" color="onSurfaceVariant">
        {fieldProps.label}
      </ThemedText>
      <InputField {...fieldProps} hasError={errorMessage !== undefined} style={styles.field} />
      <View style={styles.footer}>
        <ThemedText variant="metadata" color="onErrorContainer" style={styles.error}>
          {errorMessage}
        </ThemedText>
        <ThemedText variant="metadata" color="onSurfaceVariant">
          {hint}
        </ThemedText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 6 },
  field: { minHeight: 48 },
  footer: { flexDirection: 'row', gap: spacing.sm },
  error: { flex: 1 },
});
