import { StyleSheet, View } from 'react-native';

import { IconAction, SearchField, spacing, StatusBanner, ThemedText } from '@/design';
import { GearSixIcon } from '@/design/icons';
import { openSettings } from '@/shared/navigation';
import { SaveFailureBanner } from '@/shared/SaveFailureBanner';
import { useCardList } from '@/store/StoresContext';
import { formatQuantity } from '@/utilities/formatCount';

type CardListHeaderProps = {
  subtitle: string;
  isSearchVisible: boolean;
  query: string;
  onChangeQuery: (query: string) => void;
};

export function CardListHeader({
  subtitle,
  isSearchVisible,
  query,
  onChangeQuery,
}: CardListHeaderProps) {
  const unreadableCardCount = useCardList((state) => state.unreadableCardIds.length);
  return (
    <View>
      <View style={styles.titleRow}>
        <View style={styles.title}>
          <ThemedText role="heading" variant="screenTitle">
            Cards
          </ThemedText>
          <ThemedText variant="metadata" color="onSurfaceVariant">
            {subtitle}
          </ThemedText>
        </View>
        <IconAction icon={GearSixIcon} label="Settings" onPress={openSettings} />
      </View>
      <SaveFailureBanner />
      {unreadableCardCount > 0 && (
        <StatusBanner
          tone="warning"
          message={`${formatQuantity(unreadableCardCount, 'card')} couldn't be opened`}
        />
      )}
      {isSearchVisible && (
        <SearchField
          label="Search cards"
          variant="outlined"
          value={query}
          style={styles.searchField}
          onChangeText={onChangeQuery}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.md,
    paddingLeft: spacing.xl,
    paddingRight: spacing.sm,
  },
  title: { flex: 1 },
  searchField: { marginHorizontal: spacing.lg, marginBottom: spacing.sm },
});
