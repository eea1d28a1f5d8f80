import { StyleSheet, type TextStyle } from 'react-native';

/** A style for each token, made once. An inline style is worked out again wherever it is drawn. */
export function stylesByToken<Name extends string, Value, Style extends TextStyle>(
  tokens: Record<Name, Value>,
  styleOf: (value: Value) => Style,
): Record<Name, Style> {
  const styles = Object.entries<Value>(tokens).map(([name, value]) => [name, styleOf(value)]);
  return StyleSheet.create(Object.fromEntries(styles));
}
