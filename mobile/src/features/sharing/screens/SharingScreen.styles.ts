import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({ resume: { flex: 1 } });
