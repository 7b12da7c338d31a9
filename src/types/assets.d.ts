// Metro turns an imported file into a handle for the library that loads it.
declare module '@assets/*' {
  const asset: number;
  export default asset;
}
