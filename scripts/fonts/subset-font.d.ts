declare module 'subset-font' {
  type Options = { keepFeatures?: string[]; preserveNameIds?: number[]; notdefOutline?: boolean };
  export default function subsetFont(
    font: Buffer,
    text: string,
    options?: Options,
  ): Promise<Buffer>;
}
