import { StyleSheet } from 'react-native';
import { colors } from '../../../theme/tokens';

export const styles = StyleSheet.create({ chosenProduct: { backgroundColor: colors.primaryTint } });
