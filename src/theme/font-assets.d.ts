declare module '*.ttf' {
  /** An asset id on phones, and an address on the web. */
  const font: number;
  export default font;
}
