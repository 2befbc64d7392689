// One import for each icon: the package's index adds 1 MB to the bundle.
import { faAlignLeft } from '@fortawesome/free-solid-svg-icons/faAlignLeft';
import { faArrowRight } from '@fortawesome/free-solid-svg-icons/faArrowRight';
import { faArrowUpFromBracket } from '@fortawesome/free-solid-svg-icons/faArrowUpFromBracket';
import { faBolt } from '@fortawesome/free-solid-svg-icons/faBolt';
import { faBoxArchive } from '@fortawesome/free-solid-svg-icons/faBoxArchive';
import { faBoxOpen } from '@fortawesome/free-solid-svg-icons/faBoxOpen';
import { faCalendar } from '@fortawesome/free-solid-svg-icons/faCalendar';
import { faCamera } from '@fortawesome/free-solid-svg-icons/faCamera';
import { faCar } from '@fortawesome/free-solid-svg-icons/faCar';
import { faCarBurst } from '@fortawesome/free-solid-svg-icons/faCarBurst';
import { faCarSide } from '@fortawesome/free-solid-svg-icons/faCarSide';
import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { faChevronDown } from '@fortawesome/free-solid-svg-icons/faChevronDown';
import { faChevronLeft } from '@fortawesome/free-solid-svg-icons/faChevronLeft';
import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';
import { faChevronUp } from '@fortawesome/free-solid-svg-icons/faChevronUp';
import { faClock } from '@fortawesome/free-solid-svg-icons/faClock';
import { faExpand } from '@fortawesome/free-solid-svg-icons/faExpand';
import { faEyeSlash } from '@fortawesome/free-solid-svg-icons/faEyeSlash';
import { faFileLines } from '@fortawesome/free-solid-svg-icons/faFileLines';
import { faFilePen } from '@fortawesome/free-solid-svg-icons/faFilePen';
import { faFileShield } from '@fortawesome/free-solid-svg-icons/faFileShield';
import { faFileZipper } from '@fortawesome/free-solid-svg-icons/faFileZipper';
import { faFlagCheckered } from '@fortawesome/free-solid-svg-icons/faFlagCheckered';
import { faGear } from '@fortawesome/free-solid-svg-icons/faGear';
import { faGlobe } from '@fortawesome/free-solid-svg-icons/faGlobe';
import { faGraduationCap } from '@fortawesome/free-solid-svg-icons/faGraduationCap';
import { faHashtag } from '@fortawesome/free-solid-svg-icons/faHashtag';
import { faHeartPulse } from '@fortawesome/free-solid-svg-icons/faHeartPulse';
import { faIdCard } from '@fortawesome/free-solid-svg-icons/faIdCard';
import { faImage } from '@fortawesome/free-solid-svg-icons/faImage';
import { faImages } from '@fortawesome/free-solid-svg-icons/faImages';
import { faLifeRing } from '@fortawesome/free-solid-svg-icons/faLifeRing';
import { faLocationDot } from '@fortawesome/free-solid-svg-icons/faLocationDot';
import { faLock } from '@fortawesome/free-solid-svg-icons/faLock';
import { faMobileScreen } from '@fortawesome/free-solid-svg-icons/faMobileScreen';
import { faPanorama } from '@fortawesome/free-solid-svg-icons/faPanorama';
import { faPen } from '@fortawesome/free-solid-svg-icons/faPen';
import { faPersonWalking } from '@fortawesome/free-solid-svg-icons/faPersonWalking';
import { faPhone } from '@fortawesome/free-solid-svg-icons/faPhone';
import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { faPrint } from '@fortawesome/free-solid-svg-icons/faPrint';
import { faReceipt } from '@fortawesome/free-solid-svg-icons/faReceipt';
import { faRotateLeft } from '@fortawesome/free-solid-svg-icons/faRotateLeft';
import { faRotateRight } from '@fortawesome/free-solid-svg-icons/faRotateRight';
import { faRoute } from '@fortawesome/free-solid-svg-icons/faRoute';
import { faShieldHalved } from '@fortawesome/free-solid-svg-icons/faShieldHalved';
import { faTrafficLight } from '@fortawesome/free-solid-svg-icons/faTrafficLight';
import { faTrash } from '@fortawesome/free-solid-svg-icons/faTrash';
import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import { faUser } from '@fortawesome/free-solid-svg-icons/faUser';
import { faUserPlus } from '@fortawesome/free-solid-svg-icons/faUserPlus';
import { faXmark } from '@fortawesome/free-solid-svg-icons/faXmark';

export const ICONS = {
    add: faPlus,
    addPerson: faUserPlus,
    archive: faFileZipper,
    arrow: faArrowRight,
    back: faChevronLeft,
    calendar: faCalendar,
    camera: faCamera,
    car: faCar,
    carSide: faCarSide,
    check: faCheck,
    clock: faClock,
    close: faXmark,
    collision: faCarBurst,
    delete: faTrash,
    draft: faFilePen,
    edit: faPen,
    expand: faExpand,
    finish: faFlagCheckered,
    forward: faChevronRight,
    health: faHeartPulse,
    help: faLifeRing,
    hidden: faEyeSlash,
    image: faImage,
    images: faImages,
    insurance: faFileShield,
    license: faIdCard,
    location: faLocationDot,
    lock: faLock,
    mobile: faMobileScreen,
    network: faGlobe,
    notes: faAlignLeft,
    openCopy: faBoxOpen,
    panorama: faPanorama,
    paperwork: faReceipt,
    person: faUser,
    phone: faPhone,
    plate: faHashtag,
    practice: faGraduationCap,
    print: faPrint,
    report: faFileLines,
    retake: faRotateLeft,
    retry: faRotateRight,
    rotateLeft: faRotateLeft,
    rotateRight: faRotateRight,
    route: faRoute,
    safety: faShieldHalved,
    savedCopy: faBoxArchive,
    settings: faGear,
    share: faArrowUpFromBracket,
    showLess: faChevronUp,
    showMore: faChevronDown,
    torch: faBolt,
    trafficLight: faTrafficLight,
    walk: faPersonWalking,
    warning: faTriangleExclamation,
};
