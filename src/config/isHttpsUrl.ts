// React Native's URL class accepts malformed input, so it cannot validate.
const HTTPS_URL_PATTERN = /^https:\/\/[^\s/?#:]\S*$/i;

export function isHttpsUrl(url: string): boolean {
  return HTTPS_URL_PATTERN.test(url);
}
