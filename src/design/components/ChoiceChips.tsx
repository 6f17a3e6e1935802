import { Pressable, StyleSheet, View } from 'react-native';

import { MIN_TOUCH_TARGET_SIZE, radii, spacing, useDesignTheme } from '../theme';
import { useIsCompactLayout } from '../useIsCompactLayout';
import { PressScale } from './PressScale';
import { ThemedText } from './ThemedText';

export type Choice<Value> = { value: Value; label: string };

type ChoiceChipsProps<Value> = {
  label: string;
  choices: readonly Choice<Value>[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
};

export function ChoiceChips<Value extends string>({
  label,
  choices,
  selectedValue,
  onSelect,
}: ChoiceChipsProps<Value>) {
  const { colors } = useDesignTheme();
  const isCompact = useIsCompactLayout();
  const selectedStyle = {
    backgroundColor: colors.inverseSurface,
    borderColor: colors.inverseSurface,
  };

  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {choices.map((choice) => {
        const isSelected = choice.value === selectedValue;
        return (
          <Pressable
            key={choice.value}
            role="radio"
            aria-label={choice.label}
            aria-checked={isSelected}
            style={styles.target}
            onPress={() => onSelect(choice.value)}
          >
            {({ pressed }) => (
              <PressScale
                isPressed={pressed}
                style={[
                  styles.chip,
                  isCompact && styles.compactChip,
                  isSelected ? selectedStyle : { borderColor: colors.outline },
                ]}
              >
                <ThemedText
                  variant="control"
                  color={isSelected ? 'inverseOnSurface' : 'onSurfaceVariant'}
                >
                  {choice.label}
                </ThemedText>
              </PressScale>
            )}
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
  target: {
    minHeight: MIN_TOUCH_TARGET_SIZE,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingVertical: spacing.xs,
  },
  chip: {
    paddingHorizontal: spacing.lg - 1,
    paddingVertical: 6,
    borderWidth: 1,
    borderRadius: radii.full,
  },
  compactChip: { paddingHorizontal: 10 },
});
