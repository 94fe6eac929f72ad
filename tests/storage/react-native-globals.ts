// A phone's Hermes has TextEncoder, and this older VM does not. Schemas, all it is given, are ASCII.
globalThis.TextEncoder ??= class {
  encode(text: string) {
    return Uint8Array.from(text, (character) => character.charCodeAt(0));
  }
} as typeof TextEncoder;
