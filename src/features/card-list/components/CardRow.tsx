import { memo, useState } from 'react';
import { Keyboard, Pressable } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import type { Card } from '@/cards';
import { PressScale, type Point } from '@/design';
import { openCard } from '@/shared/navigation';

import { cardActions, type CardActionName } from '../cardActions';
import type { CardListEntry } from '../hooks/useCardSearch';
import { CardSummary } from './CardSummary';

const LONG_PRESS_DURATION_MS = 400;
const accessibilityActions = cardActions.map(({ name, label }) => ({ name, label }));

type CardRowProps = CardListEntry & {
  currentDate: Date;
  onOpenMenu: (card: Card, anchor: Point) => void;
  onAction: (card: Card, actionName: CardActionName) => void;
};

export const CardRow = memo(function CardRow({ onOpenMenu, onAction, ...summary }: CardRowProps) {
  const { card, bodyMatch } = summary;
  // The release that ends a long press must not also open the card.
  const [wasLongPressed, setWasLongPressed] = useState(false);
  const longPress = Gesture.LongPress()
    .withTestId(`long-press-${card.id}`)
    .minDuration(LONG_PRESS_DURATION_MS)
    .runOnJS(true)
    .onStart((event) => {
      setWasLongPressed(true);
      onOpenMenu(card, { x: event.absoluteX, y: event.absoluteY });
    });

  return (
    <GestureDetector gesture={longPress} touchAction="pan-y">
      <Pressable
        testID="card-row"
        role="button"
        accessibilityActions={accessibilityActions}
        onAccessibilityAction={({ nativeEvent }) => {
          const action = cardActions.find(({ name }) => name === nativeEvent.actionName);
          if (action) onAction(card, action.name);
        }}
        onPressIn={() => setWasLongPressed(false)}
        onPress={() => {
          if (wasLongPressed) return;
          Keyboard.dismiss();
          openCard(card.id, bodyMatch);
        }}
      >
        {({ pressed }) => (
          <PressScale isPressed={pressed} variant="card">
            <CardSummary {...summary} />
          </PressScale>
        )}
      </Pressable>
    </GestureDetector>
  );
});
