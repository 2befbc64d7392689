import { useNavigation, useRoute } from '@react-navigation/native';
import { useRecord } from '../navigation/record-scope';
import { useRetainedValue } from '../navigation/use-retained-value';

/** Returns null unless the route's retakePhotoId param asks for a retake. */
export function useRetake() {
    const navigation = useNavigation();
    const route = useRoute();
    const { retakePhotoId } = route.params;
    const photo = useRetainedValue(
        useRecord().photos.find(({ id }) => id === retakePhotoId),
    );

    function endRetake() {
        if (route.name === 'Retake') {
            navigation.goBack();
        } else {
            navigation.setParams({ retakePhotoId: undefined });
        }
    }

    return retakePhotoId ? { photo, endRetake } : null;
}
