import { FlashList } from '@shopify/flash-list';
import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactElement } from 'react';
import { ListRow } from '../../components/ListSection';
import { Sheet } from '../../components/Sheet';
import { formatNumber } from '../../rules/locale';

interface CountRowProps<Item> {
  title: string;
  subtitle?: string;
  icon: LucideIcon;
  items: Item[];
  renderItem(item: Item): ReactElement;
}

/** A ListRow that shows the number of `items` and opens a sheet with all of them. */
export function CountRow<Item>({ items, renderItem, ...rowProps }: CountRowProps<Item>) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        {...rowProps}
        value={formatNumber(items.length)}
        onPress={items.length > 0 ? () => setIsOpen(true) : undefined}
      />
      {isOpen && (
        <Sheet title={rowProps.title} isScrollable={false} onClose={() => setIsOpen(false)}>
          <FlashList focusable data={items} renderItem={({ item }) => renderItem(item)} />
        </Sheet>
      )}
    </>
  );
}
