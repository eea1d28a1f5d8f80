import { StyleSheet } from 'react-native';

/** On a narrower screen, two buttons fit side by side only without an icon. */
export const ROOM_FOR_ICONS = 360;

export const styles = StyleSheet.create({
  action: { flexGrow: 1 },
  mainAction: { flexGrow: 12 },
});
