import { useAppSelector } from '../redux/store';
import { Button, type ButtonProps } from './Button';
import { styles } from './FloatingButton.styles';

/** The bottom padding that lets scrolled content clear a floating button. */
export const FLOATING_BUTTON_CLEARANCE = 84;

export function FloatingButton(props: Pick<ButtonProps, 'label' | 'icon' | 'onPress'>) {
  const isToastVisible = useAppSelector(state => state.notices.toast !== null);
  return <Button {...props} style={[styles.button, isToastVisible && styles.aboveToast]} />;
}
