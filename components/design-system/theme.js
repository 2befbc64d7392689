export const AMBER = '#FFB81F';
export const NEAR_BLACK = '#12161C';
export const RED = '#C9252D';
export const WHITE = '#FFFFFF';
export const BLACK = '#000000';

/** Translucent fill of controls that lie over a photo. */
export const OVERLAY = 'rgba(18, 22, 28, 0.86)';
export const BACKDROP = 'rgba(0, 0, 0, 0.6)';

// Each tone is a text color, with a matching `<tone>Tint` background.
export const LIGHT_COLORS = {
    background: '#F4F6F8',
    surface: WHITE,
    surfaceMuted: '#ECEFF3',
    border: '#E2E6EB',
    controlBorder: '#7F8A98',
    text: NEAR_BLACK,
    muted: '#4B5664',
    mutedTint: '#ECEFF3',
    accent: '#7A4B00',
    accentTint: '#FFF1CF',
    danger: '#B3202A',
    dangerTint: '#FDE6E6',
    success: '#0D6B3C',
    successTint: '#E1F6EA',
    info: '#1657B5',
    infoTint: '#E1EDFF',
};

export const DARK_COLORS = {
    background: '#0C0F13',
    surface: '#171C23',
    surfaceMuted: '#212832',
    border: '#2A323D',
    controlBorder: '#66717F',
    text: '#F4F6F8',
    muted: '#A8B2BE',
    mutedTint: '#212832',
    accent: '#FFC94D',
    accentTint: '#3A2E12',
    danger: '#FF8C8C',
    dangerTint: '#3D1B1E',
    success: '#62D69A',
    successTint: '#12301F',
    info: '#8ABBFF',
    infoTint: '#14294A',
};

/** The 4 pt grid. ESLint rejects a literal gap, margin or padding. */
export const SPACING = {
    xs: 4,
    sm: 8,
    md: 12,
    lg: 16,
    xl: 20,
    xxl: 24,
    xxxl: 40,
};

export const GUTTER = SPACING.lg;
export const MIN_TOUCH_SIZE = 48;
export const DOUBLE_TAP_MS = 500;
export const DOUBLE_TAP_RADIUS = 40;
export const MOTION_DURATION_MS = 200;
export const RADIUS = { field: 10, row: 14, card: 18, sheet: 24, pill: 999 };

function createTextStyle(fontFamily, fontSize, lineHeight) {
    return { fontFamily, fontSize, lineHeight };
}

export const TYPOGRAPHY = {
    display: {
        ...createTextStyle('Geist_700Bold', 36, 42),
        letterSpacing: -0.7,
    },
    title: { ...createTextStyle('Geist_700Bold', 24, 30), letterSpacing: -0.3 },
    heading: {
        ...createTextStyle('Geist_700Bold', 20, 26),
        letterSpacing: -0.2,
    },
    prompt: {
        ...createTextStyle('Geist_700Bold', 18, 24),
        letterSpacing: -0.2,
    },
    lead: createTextStyle('HankenGrotesk_400Regular', 18, 25),
    body: createTextStyle('HankenGrotesk_400Regular', 16, 22),
    bodyStrong: createTextStyle('HankenGrotesk_600SemiBold', 16, 22),
    small: createTextStyle('HankenGrotesk_400Regular', 14, 19),
    smallStrong: createTextStyle('HankenGrotesk_600SemiBold', 14, 19),
    badge: createTextStyle('HankenGrotesk_600SemiBold', 13, 18),
    caption: createTextStyle('HankenGrotesk_600SemiBold', 12, 16),
    label: {
        ...createTextStyle('HankenGrotesk_700Bold', 12, 16),
        letterSpacing: 0.7,
        textTransform: 'uppercase',
    },
    button: createTextStyle('HankenGrotesk_700Bold', 17, 22),
    buttonLarge: createTextStyle('HankenGrotesk_700Bold', 20, 26),
    mono: createTextStyle('JetBrainsMono_500Medium', 13, 18),
    monoLarge: createTextStyle('JetBrainsMono_500Medium', 18, 24),
    monoDisplay: createTextStyle('JetBrainsMono_500Medium', 60, 72),
};
