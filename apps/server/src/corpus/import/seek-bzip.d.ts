declare module 'seek-bzip' {
  const bzip: { decode(compressed: Buffer): Buffer };
  export default bzip;
}
