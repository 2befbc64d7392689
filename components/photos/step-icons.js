export const STEP_ICONS = {
    scene_wide: 'panorama',
    other_car: 'carSide',
    plate: 'plate',
    other_license: 'license',
    other_insurance: 'insurance',
    damage: 'collision',
    road_signals: 'trafficLight',
    extra: 'camera',
};
