import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AdaptiveRow } from '../../components/AdaptiveRow';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { layout } from '../../components/layout.styles';
import { Touchable } from '../../components/Touchable';
import { type MoveDirection } from '../../services/activities/catalog';
import { styles } from './ActivitiesScreen.styles';

interface MoveButtonsProps {
  item: { id: string; name: string };
  siblings: { id: string }[];
  onMove(direction: MoveDirection): void;
}

export function MoveButtons({ item, siblings, onMove }: MoveButtonsProps) {
  return (
    <>
      <IconButton
        icon={ChevronUp}
        label={`Move ${item.name} up`}
        variant="plain"
        disabled={siblings[0]?.id === item.id}
        onPress={() => onMove(-1)}
      />
      <IconButton
        icon={ChevronDown}
        label={`Move ${item.name} down`}
        variant="plain"
        disabled={siblings.at(-1)?.id === item.id}
        onPress={() => onMove(1)}
      />
    </>
  );
}

interface EditableCardProps {
  name: string;
  icon: ReactNode;
  isIndented?: boolean;
  onEdit(): void;
  children: ReactNode;
}

export function EditableCard({ name, icon, isIndented, onEdit, children }: EditableCardProps) {
  return (
    <Card style={[styles.card, isIndented && styles.indented]}>
      <AdaptiveRow trailing={<View style={styles.buttons}>{children}</View>} style={styles.row}>
        <Touchable aria-label={`Edit ${name}`} onPress={onEdit} style={[layout.row, styles.name]}>
          {icon}
          <AppText variant="bodyStrong" style={layout.fill}>
            {name}
          </AppText>
        </Touchable>
      </AdaptiveRow>
    </Card>
  );
}
