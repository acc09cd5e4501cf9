import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  heading: { margin: 4, gap: 4 },
});
