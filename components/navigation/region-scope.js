import { createContext, use, useState } from 'react';
import { formatTime, toTwelveHourTime } from '../../lib/domain/local-time';
import { useServices } from '../../lib/store/services-context';
import { useAppForeground } from './use-app-foreground';

const RegionContext = createContext(null);

/** Android sends no event when these settings change, so they are read again. */
export function RegionScope({ children }) {
    const { region } = useServices();

    function readSettings() {
        return {
            regionCode: region.getRegionCode(),
            uses24HourClock: region.uses24HourClock(),
        };
    }

    const [settings, setSettings] = useState(readSettings);

    useAppForeground(() => setSettings(readSettings()));

    return <RegionContext value={settings}>{children}</RegionContext>;
}

export function useRegion() {
    return use(RegionContext);
}

/** Formats in the phone's 12- or 24-hour setting. */
export function useTimeFormat() {
    const { uses24HourClock } = useRegion();

    /** `time` is 'HH:MM'. */
    function formatClockTime(time) {
        return uses24HourClock ? time : toTwelveHourTime(time);
    }

    function formatLocalTime(localTime) {
        return formatClockTime(formatTime(localTime));
    }

    return { formatClockTime, formatLocalTime };
}
