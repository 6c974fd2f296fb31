/** Explains the app's only network call to the user. */
export function describeNetworkUse(hasGeocoder: boolean): string {
  return hasGeocoder
    ? 'To find a street address, only the rounded coordinates are sent to the address service.'
    : 'Street addresses are not set up in this build, so nothing is sent anywhere.';
}
