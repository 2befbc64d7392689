/** By photo kind, which includes each capture step. */
export const PHOTO_ICONS = {
    scene_wide: 'panorama',
    other_car: 'carSide',
    plate: 'plate',
    other_license: 'license',
    other_insurance: 'insurance',
    damage: 'collision',
    road_signals: 'trafficLight',
    extra: 'camera',
    my_damage: 'collision',
    other_damage: 'collision',
    paperwork: 'paperwork',
    imported: 'images',
};
