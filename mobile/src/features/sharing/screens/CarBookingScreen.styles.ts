import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({ standing: { flex: 1 } });
