// react-native-dotenv replaces these imports with values from .env at build time.
declare module '@env' {
  export const GEOCODER_URL: string | undefined;
}
