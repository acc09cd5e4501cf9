import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Header } from './Header';
import { layout } from './layout.styles';
import { useStyles } from './MessageScreen.styles';

/** A screen frame that needs neither the navigator nor the database. */
export function MessageScreen({ children }: { children: ReactNode }) {
  return (
    <View style={useStyles().screen}>
      <Header title="Daystripe" />
      <ScrollView
        contentInsetAdjustmentBehavior="automatic"
        contentContainerStyle={layout.screenContent}
      >
        {children}
      </ScrollView>
    </View>
  );
}
