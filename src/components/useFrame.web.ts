// In a browser the safe area's own frame does not follow a resize or a zoom.
export { useWindowDimensions as useFrame } from 'react-native';
