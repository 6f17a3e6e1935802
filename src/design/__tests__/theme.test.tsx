import { act, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Text } from 'react-native';

import { DesignProvider } from '../DesignProvider';
import { useDesignTheme } from '../theme';
import { darkColorRoles, lightColorRoles } from '../theme/colors';

function computeLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hexChannel) => {
    const channel = parseInt(hexChannel, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrastRatio(...hexColors) {
  const luminances = hexColors.map((hexColor) => computeLuminance(hexColor) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

const backgroundsByTextRole = {
  onSurface: ['background', 'surface', 'surfaceVariant', 'match'],
  onSurfaceVariant: ['background', 'surface', 'surfaceVariant'],
  inverseOnSurface: ['inverseSurface'],
  onPrimary: ['primary'],
  onPrimaryContainer: ['primaryContainer', 'background', 'surface', 'errorContainer'],
  onErrorContainer: ['errorContainer', 'surface', 'surfaceVariant'],
  onWarningContainer: ['warningContainer', 'background'],
  onSuccessContainer: ['successContainer', 'background'],
  onActiveMatch: ['activeMatch'],
};
const rolePairs = Object.entries(backgroundsByTextRole).flatMap(([textRole, backgroundRoles]) =>
  backgroundRoles.map((backgroundRole) => [textRole, backgroundRole]),
);

describe.each([
  ['light', lightColorRoles],
  ['dark', darkColorRoles],
])('the %s theme', (_name, colors) => {
  test.each(rolePairs)('%s on %s has a contrast of at least 4.5', (textRole, backgroundRole) => {
    expect(computeContrastRatio(colors[textRole], colors[backgroundRole])).toBeGreaterThanOrEqual(
      4.5,
    );
  });
});

function AnimationScale() {
  return <Text>scale {useDesignTheme().animation.scale}</Text>;
}

test.each([
  [false, 1],
  [true, 0],
])('with reduced motion %s the animation scale is %i', async (isMotionReduced, expected) => {
  AccessibilityInfo.isReduceMotionEnabled.mockResolvedValue(isMotionReduced);
  render(
    <DesignProvider isDark={false}>
      <AnimationScale />
    </DesignProvider>,
  );
  await act(async () => {});
  expect(screen.getByText(`scale ${expected}`)).toBeOnTheScreen();
});
