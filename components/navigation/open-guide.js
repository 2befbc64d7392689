import { CommonActions } from '@react-navigation/native';

export const HOME_ROUTE = { name: 'Home' };

export function getGuideRoutes(params) {
    return [HOME_ROUTE, { name: 'Guide', params }];
}

/** Closes every screen above Home. An open editor keeps its text as a draft. */
export function openGuide(navigation, recordId) {
    navigation.dispatch(({ routes: [homeRoute] }) =>
        CommonActions.reset({
            routes: [homeRoute, { name: 'Guide', params: { recordId } }],
            index: 1,
        }),
    );
}
