import type { ReactNode } from 'react';
import type { StyleProp, TextStyle } from 'react-native';
import { AppText } from './AppText';

interface SectionHeadingProps {
  style?: StyleProp<TextStyle>;
  children: ReactNode;
}

/** The uppercase caption above a group of cards or rows. */
export function SectionHeading(props: SectionHeadingProps) {
  return <AppText role="heading" variant="label" color="muted" {...props} />;
}
