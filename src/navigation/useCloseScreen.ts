import {useNavigation} from '@react-navigation/native';

/**
 * Returns a function that goes back after a request. It does nothing if the user has left in the
 * meantime, when `goBack` would close whichever screen is showing.
 */
export function useCloseScreen(): () => void {
  const navigation = useNavigation();
  return () => {
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  };
}
