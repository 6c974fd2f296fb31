// A BCP 47 tag starts with a language, an optional script and an optional region.
const REGION_PATTERN = /^[a-z]{2,3}(?:-[A-Z][a-z]{3})?-([A-Z]{2})(?:-|$)/;

export function getRegionCode(): string | null {
  const { locale } = new Intl.DateTimeFormat().resolvedOptions();
  return REGION_PATTERN.exec(locale)?.[1] ?? null;
}
