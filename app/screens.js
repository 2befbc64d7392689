import { ExtraPhotosScreen } from '../components/camera/extra-photos-screen';
import { RetakeScreen } from '../components/camera/retake-screen';
import { DamageScreen } from '../components/damage/damage-screen';
import { AccidentTimeScreen } from '../components/editors/accident-time-screen';
import { CircumstancesScreen } from '../components/editors/circumstances-screen';
import { ClaimScreen } from '../components/editors/claim-screen';
import { DriverContactScreen } from '../components/editors/driver-contact-screen';
import {
    FirstDetailsScreen,
    MyVehicleScreen,
} from '../components/editors/my-vehicle-screen';
import { OtherDriverScreen } from '../components/editors/other-driver-screen';
import { OtherVehicleScreen } from '../components/editors/other-vehicle-screen';
import { PartyScreen } from '../components/editors/party-screen';
import { PersonScreen } from '../components/editors/person-screen';
import { PhotoScreen } from '../components/editors/photo-screen';
import { PoliceScreen } from '../components/editors/police-screen';
import {
    LocationScreen,
    NotesScreen,
} from '../components/editors/record-text-screens';
import { SafetyAnswersScreen } from '../components/editors/safety-answers-screen';
import { WitnessScreen } from '../components/editors/witness-screen';
import { GuideScreen } from '../components/guide/guide-screen';
import { HomeScreen } from '../components/home/home-screen';
import { PhotoViewerScreen } from '../components/photos/photo-viewer-screen';
import {
    ImportedPhotosScreen,
    TimelineScreen,
} from '../components/record-detail/photo-list-screens';
import { RecordDetailScreen } from '../components/record-detail/record-detail-screen';
import { RecordsScreen } from '../components/records/records-screen';
import { ReportScreen } from '../components/report/report-screen';
import { EmergencyNumberScreen } from '../components/settings/emergency-number-screen';
import { PrivacyScreen } from '../components/settings/privacy-screen';
import { ProfileScreen } from '../components/settings/profile-screen';
import { SettingsScreen } from '../components/settings/settings-screen';
import { ShowDetailsScreen } from '../components/settings/show-details-screen';
import { SketchScreen } from '../components/sketch/sketch-screen';

/** Components by route name. A record's screens take a recordId param. */
export const SCREENS = {
    Home: HomeScreen,
    Guide: GuideScreen,
    Records: RecordsScreen,
    RecordDetail: RecordDetailScreen,
    Timeline: TimelineScreen,
    ImportedPhotos: ImportedPhotosScreen,
    PhotoViewer: PhotoViewerScreen,
    ExtraPhotos: ExtraPhotosScreen,
    Retake: RetakeScreen,
    Report: ReportScreen,
    AccidentTimeEditor: AccidentTimeScreen,
    CircumstancesEditor: CircumstancesScreen,
    ClaimEditor: ClaimScreen,
    DamageEditor: DamageScreen,
    DriverContactEditor: DriverContactScreen,
    FirstDetailsEditor: FirstDetailsScreen,
    LocationEditor: LocationScreen,
    MyVehicleEditor: MyVehicleScreen,
    NotesEditor: NotesScreen,
    OtherDriverEditor: OtherDriverScreen,
    OtherVehicleEditor: OtherVehicleScreen,
    PartyEditor: PartyScreen,
    PersonEditor: PersonScreen,
    PhotoEditor: PhotoScreen,
    PoliceEditor: PoliceScreen,
    SafetyEditor: SafetyAnswersScreen,
    SketchEditor: SketchScreen,
    WitnessEditor: WitnessScreen,
    Settings: SettingsScreen,
    EmergencyNumber: EmergencyNumberScreen,
    Privacy: PrivacyScreen,
    Profile: ProfileScreen,
    ShowDetails: ShowDetailsScreen,
};
