import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button, type ButtonProps } from '../../components/Button';
import { Card } from '../../components/Card';
import { layout } from '../../components/layout.styles';
import { styles } from './ChartCard.styles';

interface ChartCardProps {
  title: string;
  action?: ButtonProps;
  children: ReactNode;
}

export function ChartCard({ title, action, children }: ChartCardProps) {
  return (
    <Card style={styles.card}>
      <View style={[layout.wrap, styles.titleRow]}>
        <AppText role="heading" variant="cardTitle" style={layout.shrink}>
          {title}
        </AppText>
        {action && <Button variant="link" style={styles.action} {...action} />}
      </View>
      {children}
    </Card>
  );
}
