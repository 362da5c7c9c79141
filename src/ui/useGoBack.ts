import { useNavigation } from '@react-navigation/native';

/** Returns a function that closes this screen. The second tap of a double tap does nothing. */
export function useGoBack(): () => void {
  const navigation = useNavigation();
  return () => {
    if (navigation.isFocused()) navigation.goBack();
  };
}
