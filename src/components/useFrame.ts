// The area that the insets belong to. Before Android 15 the window's size already leaves out the
// system bars, so taking the insets from that would count the bars twice.
export { useSafeAreaFrame as useFrame } from 'react-native-safe-area-context';
