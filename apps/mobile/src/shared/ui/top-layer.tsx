export { TrueSheetOverlay as TopLayer } from '@lodev09/react-native-true-sheet';
