import { CommonActions } from '@react-navigation/native';

export const CAMERA_ROUTE_NAMES = ['Guide', 'ExtraPhotos', 'Retake'];

const REPLACED_ROUTE_NAMES = [...CAMERA_ROUTE_NAMES, 'PhotoViewer'];

/** Other screens stay below the guide, so an open editor keeps its text. */
export function openGuide(navigation, recordId) {
    navigation.dispatch((state) => {
        const openRoute = state.routes.find(
            ({ name, params }) =>
                name === 'Guide' && params.recordId === recordId,
        );
        const routes = [
            ...state.routes.filter(
                ({ name }) => !REPLACED_ROUTE_NAMES.includes(name),
            ),
            openRoute ?? { name: 'Guide', params: { recordId } },
        ];

        return CommonActions.reset({ routes, index: routes.length - 1 });
    });
}
