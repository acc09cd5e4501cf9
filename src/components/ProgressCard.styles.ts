import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  progress: { alignSelf: 'stretch', marginTop: 8, gap: 8 },
});
