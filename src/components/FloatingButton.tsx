import { View } from 'react-native';
import { useToastClearance } from '../hooks/useToastClearance';
import { CompactText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { styles } from './FloatingButton.styles';

/** The bottom padding that lets scrolled content clear a floating button. */
export const FLOATING_BUTTON_CLEARANCE = 84;

export function FloatingButton(props: Pick<ButtonProps, 'label' | 'icon' | 'onPress'>) {
  const handleLayout = useToastClearance();
  return (
    <View onLayout={handleLayout} style={styles.frame}>
      <CompactText>
        <Button {...props} style={styles.button} />
      </CompactText>
    </View>
  );
}
