/** The part of saxen's API that the app uses. The package has no type definitions. */
declare module 'saxen' {
  export class Parser {
    on(
      event: 'openTag',
      listener: (name: string, getAttributes: () => Record<string, string>) => void,
    ): this;
    on(event: 'closeTag', listener: () => void): this;
    on(event: 'text' | 'cdata', listener: (text: string) => void): this;
    on(event: 'error', listener: (error: Error, getContext: () => { line: number }) => void): this;
    write(xml: string): this;
    end(): Error | null;
  }
}
