import { useNavigation } from '@react-navigation/native';

/** Returns a function that closes the calling screen once. On a double tap, `navigation.goBack` would close two. */
export function useGoBack(): () => void {
  const navigation = useNavigation();
  return () => {
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  };
}
