import { useState } from 'react';
import type { ButtonProps } from '../../components/Button';

/** Shortens `items` to `limit`. `toggleAction` is the button that shows the rest, if there are any. */
export function useExpansion<Item>(items: readonly Item[], limit: number, listName: string) {
  const [isExpanded, setIsExpanded] = useState(false);
  const label = isExpanded ? 'Show fewer' : `Show all ${items.length}`;
  const toggleAction: ButtonProps = {
    label,
    accessibilityLabel: `${label} ${listName}`,
    onPress: () => setIsExpanded(!isExpanded),
  };
  return {
    isExpanded,
    visibleItems: isExpanded ? items : items.slice(0, limit),
    toggleAction: items.length > limit ? toggleAction : undefined,
  };
}
