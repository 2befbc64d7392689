import { getCalendars, getLocales } from 'expo-localization';
import { region } from '../region';

jest.mock('expo-localization', () => ({
    getCalendars: jest.fn(),
    getLocales: jest.fn(),
}));

test("reads the Region setting, not the language's country", () => {
    getLocales.mockReturnValue([
        { languageTag: 'en-GB', languageRegionCode: 'GB', regionCode: 'NZ' },
        { languageTag: 'de-DE', languageRegionCode: 'DE', regionCode: 'DE' },
    ]);

    expect(region.getRegionCode()).toBe('NZ');
});

test('reads the hour cycle again on each call', () => {
    getCalendars
        .mockReturnValueOnce([{ uses24hourClock: false }])
        .mockReturnValueOnce([{ uses24hourClock: true }]);

    const results = [region.uses24HourClock(), region.uses24HourClock()];

    expect(results).toEqual([false, true]);
});
