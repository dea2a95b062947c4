// Hermes has both, but React Native's types leave them out.
declare const TextEncoder: new () => {encode(text: string): Uint8Array};
declare const btoa: (bytes: string) => string;

export function utf8Base64(text: string) {
  const bytes = new TextEncoder().encode(text);
  return btoa(Array.from(bytes, byte => String.fromCharCode(byte)).join(''));
}
