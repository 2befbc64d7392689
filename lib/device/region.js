import { getCalendars, getLocales } from 'expo-localization';

// Both native functions are synchronous and return at least one element.
export const region = {
    getRegionCode() {
        return getLocales()[0].regionCode;
    },

    uses24HourClock() {
        return getCalendars()[0].uses24hourClock;
    },
};
