import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({ more: { alignSelf: 'center' } });
