import { useNavigation, useRoute } from '@react-navigation/native';
import { useRecord } from '../navigation/record-scope';
import { useGoBack } from '../navigation/use-go-back';
import { useRetainedValue } from '../navigation/use-retained-value';

/** Returns null unless the route's retakePhotoId param asks for a retake. */
export function useRetake() {
    const navigation = useNavigation();
    const goBack = useGoBack();
    const route = useRoute();
    const { retakePhotoId } = route.params;
    const photo = useRetainedValue(
        useRecord().photos.find(({ id }) => id === retakePhotoId),
    );

    function endRetake() {
        if (route.name === 'Retake') {
            goBack();
        } else {
            navigation.setParams({ retakePhotoId: undefined });
        }
    }

    return retakePhotoId ? { photo, endRetake } : null;
}
