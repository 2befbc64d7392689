export const region = {
    getRegionCode() {
        return new Intl.Locale(navigator.language).region ?? null;
    },

    uses24HourClock() {
        const format = new Intl.DateTimeFormat(navigator.language, {
            hour: 'numeric',
        });

        return !format.resolvedOptions().hour12;
    },
};
