import { StyleSheet, View } from 'react-native';

import { radii, spacing, useDesignTheme } from '@/design';

import { CardSurface } from './CardSurface';

const ROW_COUNT = 4;

export function LoadingRows() {
  const fill = { backgroundColor: useDesignTheme().colors.surfaceVariant };
  return (
    <View accessible role="progressbar" aria-label="Loading cards">
      {Array.from({ length: ROW_COUNT }, (_, index) => (
        <CardSurface key={index}>
          <View style={styles.heading}>
            <View style={[styles.tile, fill]} />
            <View style={styles.headingLines}>
              <View style={[styles.line, fill, { width: '60%' }]} />
              <View style={[styles.line, fill, { width: '35%' }]} />
            </View>
          </View>
          <View style={[styles.line, fill]} />
          <View style={[styles.line, fill, { width: '70%' }]} />
          <View style={[styles.pill, fill]} />
        </CardSurface>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  headingLines: { flex: 1, gap: spacing.sm },
  tile: { width: 44, height: 44, borderRadius: 13 },
  line: { height: 12, borderRadius: radii.full },
  pill: { width: 76, height: 24, borderRadius: radii.full },
});
