import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { HeaderPanel } from '../../components/Header';
import { layout } from '../../components/layout.styles';
import { StackScreen } from '../../components/StackScreen';
import { useTheme } from '../../hooks/useTheme';

interface HealthScreenLayoutProps {
  footer?: ReactNode;
  children: ReactNode;
}

export function HealthScreenLayout({ footer, children }: HealthScreenLayoutProps) {
  const { colors } = useTheme();
  const privacyNote = (
    <HeaderPanel>
      <View style={[layout.row, layout.fill]}>
        <ShieldCheck size={22} color={colors.onPrimary} />
        <AppText
          variant="captionMedium"
          color="onPrimary"

          style={layout.fill}
        >
          Entries from Health stay on this iPhone. They aren’t synced to iCloud.
        </AppText>
      </View>
    </HeaderPanel>
  );
  return (
    <StackScreen title="Health import" headerContent={privacyNote} footer={footer}>
      {children}
    </StackScreen>
  );
}
