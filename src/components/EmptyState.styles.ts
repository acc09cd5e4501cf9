import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  card: { alignItems: 'center', paddingVertical: 32, paddingHorizontal: 24 },
  action: { alignSelf: 'stretch', marginTop: 8 },
});
