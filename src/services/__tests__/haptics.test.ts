import { impactAsync, notificationAsync, performAndroidHapticsAsync } from 'expo-haptics';
import { Platform } from 'react-native';

import type { HapticEvent } from '..';
import { haptics } from '../haptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(),
  notificationAsync: jest.fn(),
  performAndroidHapticsAsync: jest.fn(),
}));

const mocksByName = jest.mocked({ impactAsync, notificationAsync, performAndroidHapticsAsync });

function listCalls(): string[] {
  return Object.entries(mocksByName).flatMap(([name, { mock }]) =>
    mock.calls.map(([type]) => `${name}(${type})`),
  );
}

beforeEach(() => {
  Object.values(mocksByName).forEach((mock) => mock.mockReset().mockResolvedValue());
});

describe('haptics', () => {
  it.each<[HapticEvent, string, string]>([
    ['longPress', 'impactAsync(medium)', 'performAndroidHapticsAsync(long-press)'],
    ['goalReached', 'notificationAsync(success)', 'performAndroidHapticsAsync(confirm)'],
    ['limitRefused', 'notificationAsync(error)', 'performAndroidHapticsAsync(reject)'],
    ['delete', 'notificationAsync(warning)', 'performAndroidHapticsAsync(context-click)'],
  ])('plays %s with a call that needs no permission', (event, ios, android) => {
    haptics.triggerFeedback(event);

    expect(listCalls()).toEqual([Platform.select({ ios, android })]);
  });
});
