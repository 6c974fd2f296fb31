// Hermes implements these globals natively, but React Native's types omit them.
declare function atob(base64: string): string;
declare function btoa(binaryString: string): string;
declare class TextEncoder {
  encode(text: string): Uint8Array;
}
