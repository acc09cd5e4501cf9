import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../constants/theme';

/** Lets the last card scroll clear of an Undo toast. */
const TOAST_CLEARANCE = 84;

/** A list of cards that fills a pushed screen. */
export function CardList<Item>(listProps: FlashListProps<Item>) {
  const insets = useSafeAreaInsets();
  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{
        padding: SPACING.screen,
        paddingBottom: insets.bottom + TOAST_CLEARANCE,
      }}
      {...listProps}
    />
  );
}
