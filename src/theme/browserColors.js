// Takes culori's place on the web (see metro.config.cjs). Uniwind uses its 30 KB only to rewrite
// colours as hex, and passes on any that it cannot parse, which a browser reads as they are.
export const parse = () => undefined;
