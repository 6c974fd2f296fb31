import type { PaperSize } from 'src/types';

const PROJECT_FILE_URLS = import.meta.glob<string>(
  [
    './assets/fonts/*.ttf',
    './dev/samples/*/*.{jpg,png}',
    './node_modules/@expo-google-fonts/*/400Regular/*.ttf',
  ],
  {
    base: '../../../',
    query: '?url',
    import: 'default',
    eager: true,
    exhaustive: true,
  },
);

async function fetchBytes(
  url: string,
  options?: RequestInit,
): Promise<Uint8Array> {
  const response = await fetch(url, options);
  if (!response.ok) {
    throw new Error(
      `${await response.text()} (url=${url}, status=${response.status})`,
    );
  }
  return new Uint8Array(await response.arrayBuffer());
}

/** `path` is relative to the project's root. */
export async function readProjectFile(path: string): Promise<Uint8Array> {
  const url = PROJECT_FILE_URLS[`./${path}`];
  if (!url) {
    throw new Error(`PROJECT_FILE_URLS has no such file: path=${path}`);
  }
  return fetchBytes(url);
}

export function printPdf(
  html: string,
  paperSize: PaperSize,
): Promise<Uint8Array> {
  return fetchBytes(`/print/${paperSize}`, { method: 'POST', body: html });
}
