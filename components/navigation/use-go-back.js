import { useNavigation } from '@react-navigation/native';

/** Like navigation.goBack, but a late call never pops another screen. */
export function useGoBack() {
    const navigation = useNavigation();

    return function goBack() {
        if (navigation.isFocused()) {
            navigation.goBack();
        }
    };
}
