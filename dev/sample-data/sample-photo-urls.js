import damage from '../sample-photos/damage.jpg';
import otherCar from '../sample-photos/other-car.jpg';
import otherInsurance from '../sample-photos/other-insurance.jpg';
import otherLicense from '../sample-photos/other-license.jpg';
import plate from '../sample-photos/plate.jpg';
import roadSignals from '../sample-photos/road-signals.jpg';
import sceneWide from '../sample-photos/scene-wide.jpg';

export const SAMPLE_PHOTO_URLS = {
    scene_wide: sceneWide.uri,
    other_car: otherCar.uri,
    plate: plate.uri,
    other_license: otherLicense.uri,
    other_insurance: otherInsurance.uri,
    damage: damage.uri,
    road_signals: roadSignals.uri,
    extra: damage.uri,
};

export async function fetchPhoto(url) {
    return (await fetch(url)).blob();
}
