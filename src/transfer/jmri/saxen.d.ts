/** The part of saxen's documented interface that is used here. It ships no types. */
declare module 'saxen' {
  type Context = () => { line: number };
  export class Parser {
    on(
      event: 'openTag',
      listener: (
        name: string,
        attributes: () => Record<string, string>,
        decodeEntities: (text: string) => string,
      ) => void,
    ): this;
    on(event: 'closeTag', listener: () => void): this;
    on(event: 'error' | 'warn', listener: (error: Error, context: Context) => void): this;
    parse(xml: string): void;
    stop(): void;
  }
}
