import { StyleSheet, View } from 'react-native';

import { ActionButton } from '../components/ActionButton';
import { spacing } from '../theme';

type DialogButtonRowProps = {
  confirmLabel: string;
  isDestructive?: boolean;
  isConfirmDisabled?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
};

export function DialogButtonRow({
  confirmLabel,
  isDestructive = false,
  isConfirmDisabled,
  onConfirm,
  onCancel,
}: DialogButtonRowProps) {
  return (
    <View style={styles.row}>
      <ActionButton label="Cancel" variant="neutral" style={styles.button} onPress={onCancel} />
      <ActionButton
        label={confirmLabel}
        variant={isDestructive ? 'destructive' : 'filled'}
        isDisabled={isConfirmDisabled}
        style={styles.button}
        onPress={onConfirm}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, minWidth: '45%' },
});
