// The parts of vite/client that the preview needs. The whole of it types an image import as a string, which conflicts with the app's declaration.
/// <reference types="vite/types/importMeta.d.ts" />

declare module '*?url' {
  const url: string;
  export default url;
}
