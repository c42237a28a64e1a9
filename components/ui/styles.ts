import { StyleSheet } from 'react-native';

export const pointerStyles = StyleSheet.create({
  /** The view's children take touches and the view itself does not. */
  boxNone: { pointerEvents: 'box-none' },
  none: { pointerEvents: 'none' },
});
