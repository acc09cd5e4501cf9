import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  heading: { justifyContent: 'space-between', minHeight: 32, marginHorizontal: 4 },
  activity: { paddingVertical: 12, marginBottom: 10 },
});
