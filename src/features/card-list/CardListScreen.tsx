import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState } from 'react';
import { Keyboard, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Screen, spacing, useAnnouncement } from '@/design';
import { useBackInterceptor } from '@/shared/useBackInterceptor';
import { useCardList } from '@/store/StoresContext';
import { formatCount, formatQuantity } from '@/utilities/formatCount';

import { ADD_BUTTON_CLEARANCE, AddCardButton } from './components/AddCardButton';
import { CardListHeader } from './components/CardListHeader';
import { CardRow } from './components/CardRow';
import { ListStatus } from './components/ListStatus';
import { NewCardDialog } from './components/NewCardDialog';
import { useCardActions } from './hooks/useCardActions';
import { useCardSearch, type CardListEntry } from './hooks/useCardSearch';
import { useCurrentDate } from './hooks/useCurrentDate';
import { useSortedCards } from './hooks/useSortedCards';

// Anchoring would follow an edited card to the top, or push a new one out of view.
const NO_SCROLL_ANCHORING = { disabled: true };
const STATUS_HEIGHT_FRACTION = 0.62;

function describeCardCount(cardCount: number, matchCount: number | undefined): string {
  if (cardCount === 0) return 'Kept only on this phone';
  const total = formatQuantity(cardCount, 'card');
  return matchCount === undefined ? total : `${formatCount(matchCount)} of ${total}`;
}

export function CardListScreen() {
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const loadStatus = useCardList((state) => state.loadStatus);
  const cards = useSortedCards();
  const [query, setQuery] = useState('');
  const entries = useCardSearch(cards, query);
  const currentDate = useCurrentDate();
  const { openMenu, runAction, overlayElement } = useCardActions();
  const [isCreatingCard, setIsCreatingCard] = useState(false);

  const hasQuery = query !== '';
  const subtitle = describeCardCount(cards.length, hasQuery ? entries.length : undefined);
  useAnnouncement(hasQuery ? subtitle : undefined);
  useBackInterceptor(hasQuery, () => setQuery(''));

  // An edited, new or duplicated card moves to the top, where the user must be able to see it.
  const listRef = useRef<FlashListRef<CardListEntry>>(null);
  const newestCard = cards[0];
  useEffect(() => listRef.current?.scrollToTop(), [newestCard]);

  function startNewCard() {
    // A query would hide the new card.
    setQuery('');
    setIsCreatingCard(true);
  }

  return (
    <Screen toastClearance={ADD_BUTTON_CLEARANCE}>
      <FlashList
        ref={listRef}
        data={entries}
        keyExtractor={(entry) => entry.card.id}
        renderItem={({ item }) => (
          <CardRow {...item} currentDate={currentDate} onOpenMenu={openMenu} onAction={runAction} />
        )}
        maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
        keyboardShouldPersistTaps="handled"
        onScrollBeginDrag={Keyboard.dismiss}
        contentContainerStyle={{ paddingBottom: insets.bottom + ADD_BUTTON_CLEARANCE + spacing.md }}
        ListHeaderComponent={
          <CardListHeader
            subtitle={subtitle}
            isSearchVisible={cards.length > 0 || hasQuery || loadStatus === 'loading'}
            query={query}
            onChangeQuery={setQuery}
          />
        }
        ListEmptyComponent={
          <View style={!hasQuery && { minHeight: height * STATUS_HEIGHT_FRACTION }}>
            <ListStatus
              hasCards={cards.length > 0}
              onNewCard={startNewCard}
              onClearQuery={() => setQuery('')}
            />
          </View>
        }
      />
      {loadStatus === 'loaded' && <AddCardButton onPress={startNewCard} />}
      {isCreatingCard && <NewCardDialog onClose={() => setIsCreatingCard(false)} />}
      {overlayElement}
    </Screen>
  );
}
