import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  square: { alignItems: 'center', justifyContent: 'center' },
});
