import { useNavigation } from '@react-navigation/native';

/** Like navigation.goBack, but a second tap does not pop a second screen. */
export function useGoBack() {
    const navigation = useNavigation();

    return function goBack() {
        if (navigation.isFocused()) {
            navigation.goBack();
        }
    };
}
