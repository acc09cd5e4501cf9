import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useTheme } from '../hooks/useTheme';
import { mixColors } from '../rules/color';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { layout } from './layout.styles';
import { useStyles } from './Notice.styles';

const APPEARANCES = {
  info: { Icon: Info, color: 'link' },
  success: { Icon: CircleCheck, color: 'success' },
  warning: { Icon: TriangleAlert, color: 'warning' },
  error: { Icon: CircleAlert, color: 'error' },
} as const;

interface NoticeProps {
  message: string;
  tone?: keyof typeof APPEARANCES;
  action?: Pick<ButtonProps, 'label' | 'onPress'>;
}

/** An inline message that stays on the screen. */
export function Notice({ message, tone = 'info', action }: NoticeProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { Icon, color } = APPEARANCES[tone];
  useAnnouncement(tone === 'error' ? message : undefined);
  return (
    <View style={[styles.notice, { borderColor: mixColors(colors.surface, colors[color], 0.4) }]}>
      <Icon size={18} color={colors[color]} />
      <View style={layout.fill}>
        <AppText role={tone === 'error' ? 'alert' : undefined} variant="captionMedium">
          {message}
        </AppText>
        {action && <Button {...action} variant="link" style={styles.action} />}
      </View>
    </View>
  );
}
