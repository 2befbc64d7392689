import { CAPTURE_STEPS, EXTRA_STEP } from './capture-steps';

// A photo's `step` is where it was taken and never changes. Its `subject` is
// what the user says it shows. Its kind, which every rule below follows, is the
// subject. Without one, it is the step, or IMPORTED_KIND for an imported photo.

const IMPORTED_KIND = 'imported';

const KINDS = {
    ...CAPTURE_STEPS,
    my_damage: { label: 'Damage to my car' },
    other_damage: { label: 'Other damage' },
    paperwork: { label: 'Paperwork' },
    [IMPORTED_KIND]: { label: 'Imported photo' },
};

export const SUBJECT_CHOICES = new Map(
    [
        'scene_wide',
        'other_car',
        'plate',
        'other_license',
        'other_insurance',
        'my_damage',
        'other_damage',
        'road_signals',
        'paperwork',
    ].map((subject) => [subject, KINDS[subject].label]),
);

/** Another person's documents. */
export const DOCUMENT_KINDS = ['other_license', 'other_insurance'];

/** Kinds whose photos show small text that someone needs to read. */
export const SMALL_PRINT_KINDS = ['plate', ...DOCUMENT_KINDS];

/** Kinds whose photos can be of anything, including a license. */
export const UNSPECIFIED_KINDS = [EXTRA_STEP, IMPORTED_KIND];

export function isImported(photo) {
    return Boolean(photo.importedAt);
}

export function getPhotoKind(photo) {
    return photo.subject ?? (isImported(photo) ? IMPORTED_KIND : photo.step);
}

export function getPhotoLabel(photo) {
    return KINDS[getPhotoKind(photo)].label;
}

export function hasKind(photo, kinds) {
    return kinds.includes(getPhotoKind(photo));
}

export function hasSmallPrint(photo) {
    return hasKind(photo, SMALL_PRINT_KINDS);
}

export function isPaperwork(photo) {
    return getPhotoKind(photo) === 'paperwork';
}

export function isDocumentPhoto(photo) {
    return hasKind(photo, DOCUMENT_KINDS);
}

export function canShowDocument(photo) {
    return (
        isDocumentPhoto(photo) ||
        isPaperwork(photo) ||
        hasKind(photo, UNSPECIFIED_KINDS)
    );
}
