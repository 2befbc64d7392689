import { CommonActions } from '@react-navigation/native';

const CAMERA_ROUTE_NAMES = ['Guide', 'ExtraPhotos', 'Retake', 'PhotoViewer'];

/** Other screens stay below the guide, so an open editor keeps its text. */
export function openGuide(navigation, recordId) {
    navigation.dispatch((state) => {
        const openRoute = state.routes.find(
            ({ name, params }) =>
                name === 'Guide' && params.recordId === recordId,
        );
        const routes = [
            ...state.routes.filter(
                ({ name }) => !CAMERA_ROUTE_NAMES.includes(name),
            ),
            openRoute ?? { name: 'Guide', params: { recordId } },
        ];

        return CommonActions.reset({ routes, index: routes.length - 1 });
    });
}
