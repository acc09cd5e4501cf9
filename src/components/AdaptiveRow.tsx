import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { styles } from './AdaptiveRow.styles';
import { layout } from './layout.styles';

interface AdaptiveRowProps extends Pick<ViewProps, 'accessible' | 'style' | 'children'> {
  /** Must be decorative, because it is omitted with large text. */
  icon?: ReactNode;
  /** A figure, a badge or a control. */
  trailing?: ReactNode;
}

/** A row of an icon, text and a trailing view. With large text, the text takes the full width. */
export function AdaptiveRow({ icon, trailing, accessible, style, children }: AdaptiveRowProps) {
  const isLargeText = useIsLargeText();
  return (
    <View accessible={accessible} style={[isLargeText ? styles.stacked : layout.row, style]}>
      {!isLargeText && icon}
      <View style={!isLargeText && layout.fill}>{children}</View>
      {trailing ? <View style={isLargeText ? styles.below : styles.beside}>{trailing}</View> : null}
    </View>
  );
}
