import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useStyles } from './Card.styles';
import { Touchable } from './Touchable';

interface CardProps {
  children: ReactNode;
  edgeColor?: string;
  /** Makes the whole card one button. */
  onPress?(): void;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, edgeColor, onPress, accessibilityLabel, style }: CardProps) {
  const styles = useStyles();
  const cardStyle = [
    styles.card,
    edgeColor !== undefined && [styles.edge, { borderLeftColor: edgeColor }],
    style,
  ];
  return onPress ? (
    <Touchable aria-label={accessibilityLabel} onPress={() => onPress()} style={cardStyle}>
      {children}
    </Touchable>
  ) : (
    <View style={cardStyle}>{children}</View>
  );
}
