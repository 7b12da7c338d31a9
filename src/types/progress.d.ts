// The package types only its root, and importing that would bring in every shape and an SVG library.
declare module 'react-native-progress/Bar' {
  export { Bar as default } from 'react-native-progress';
}
