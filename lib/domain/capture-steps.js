export const SAFETY_STEP = 'safety';
export const EXTRA_STEP = 'extra';

export const CAPTURE_STEPS = {
    scene_wide: { label: 'Wide view', prompt: 'Photograph the whole scene' },
    other_car: { label: 'Other car', prompt: 'Photograph the other car' },
    plate: {
        label: 'License plate',
        prompt: "Photograph the other car's plate",
    },
    other_license: {
        label: "Driver's license",
        prompt: "Photograph their driver's license",
    },
    other_insurance: {
        label: 'Insurance card',
        prompt: 'Photograph their insurance card',
    },
    damage: { label: 'Damage', prompt: 'Photograph all the damage' },
    road_signals: {
        label: 'Road and signals',
        prompt: 'Photograph the road and signals',
    },
    [EXTRA_STEP]: { label: 'Extra photo', prompt: 'Photograph anything else' },
};

export const GUIDE_STEPS = [
    SAFETY_STEP,
    'scene_wide',
    'other_car',
    'plate',
    'other_license',
    'other_insurance',
    'damage',
    'road_signals',
];

/** Returns undefined after the last step. */
export function getNextStep(step) {
    return GUIDE_STEPS[GUIDE_STEPS.indexOf(step) + 1];
}

export function getPreviousStep(step) {
    return GUIDE_STEPS[GUIDE_STEPS.indexOf(step) - 1];
}
