// The library comes with no types.
declare module 'saxen' {
  /** `line` counts from 0. */
  type Context = () => { line: number };
  type Hooks = {
    openTag(name: string, attributes: () => Record<string, string>): void;
    closeTag(name: string): void;
    text(value: string): void;
    cdata(value: string): void;
    error(error: Error, context: Context): void;
    warn(error: Error, context: Context): void;
  };

  export class Parser {
    on<Name extends keyof Hooks>(name: Name, hook: Hooks[Name]): this;
    parse(xml: string): void;
  }
}
