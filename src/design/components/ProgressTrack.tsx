import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { radii, useDesignTheme, type Tone } from '../theme';

type ProgressTrackProps = {
  fraction: number;
  height: number;
  tone?: Tone;
  style?: StyleProp<ViewStyle>;
};

/** A decorative bar: the text beside it states the same value. */
export function ProgressTrack({ fraction, height, tone = 'primary', style }: ProgressTrackProps) {
  const { colors } = useDesignTheme();
  return (
    <View aria-hidden style={[styles.track, { height, backgroundColor: colors.outline }, style]}>
      <View style={[styles.fill, { width: `${fraction * 100}%`, backgroundColor: colors[tone] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: radii.full, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: radii.full },
});
