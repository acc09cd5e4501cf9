import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Pin from 'lucide-react-native/icons/pin';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { View } from 'react-native';
import { ActivityIcon } from '../../components/ActivityIcon';
import { ActivitySheet } from '../../components/ActivitySheet';
import { IconButton } from '../../components/IconButton';
import { ListRow, ListSection } from '../../components/ListSection';
import { MAX_PINNED_ACTIVITIES } from '../../constants/limits';
import { useAction } from '../../hooks/useAction';
import type { CatalogActivity } from '../../rules/catalog';
import {
  movePinUp,
  pinActivity,
  unpinActivity,
  type PinState,
} from '../../services/extensions/pins';
import { styles } from './PinList.styles';

function PinRow({ activity, isFirst }: { activity: CatalogActivity; isFirst: boolean }) {
  const runAction = useAction();
  return (
    <ListRow
      title={activity.path}
      leading={<ActivityIcon activity={activity} size={34} />}
      trailing={
        <View style={styles.buttons}>
          {!isFirst && (
            <IconButton
              icon={ChevronUp}
              label={`Move ${activity.path} up`}
              variant="plain"
              onPress={() => runAction(services => movePinUp(services, activity.id))}
            />
          )}
          <IconButton
            icon={X}
            label={`Unpin ${activity.path}`}
            variant="plain"
            onPress={() => runAction(services => unpinActivity(services, activity.id))}
          />
        </View>
      }
    />
  );
}

export function PinList({ pinned, unpinned }: Pick<PinState, 'pinned' | 'unpinned'>) {
  const runAction = useAction();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isFull = pinned.length === MAX_PINNED_ACTIVITIES;

  function handleSelect(activityId: string) {
    setIsSheetOpen(false);
    runAction(services => pinActivity(services, activityId));
  }

  return (
    <>
      <ListSection
        title={`Pinned · ${pinned.length} of ${MAX_PINNED_ACTIVITIES}`}
        footnote={
          isFull
            ? 'The widget is full. Unpin an activity to make room for another.'
            : 'With nothing pinned, the widget shows your first four activities.'
        }
      >
        {pinned.map((activity, index) => (
          <PinRow key={activity.id} activity={activity} isFirst={index === 0} />
        ))}
        {!isFull && unpinned.length > 0 && (
          <ListRow title="Pin an activity" icon={Pin} onPress={() => setIsSheetOpen(true)} />
        )}
      </ListSection>
      {isSheetOpen && (
        <ActivitySheet
          title="Pin an activity"
          activities={unpinned}
          onSelect={handleSelect}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
