import { createDraftRepository } from './draft-repository';
import { createExportRepository } from './export-repository';
import {
    OPEN_GUIDE_FORMAT,
    PROFILE_FORMAT,
    RECENT_RECORDS_FORMAT,
    SETTINGS_FORMAT,
} from './formats';
import { createPhotoRepository } from './photo-repository';
import { createRecordIndex } from './record-index';
import { createRecordRecovery } from './record-recovery';
import { createRecordRepository } from './record-repository';
import { createReducedCopyRepository } from './reduced-copy-repository';
import { createReplicatedValue } from './replicated-value';

function createPreference(services, key, format) {
    return createReplicatedValue(services, {
        key,
        directory: '',
        baseName: key,
        format,
    });
}

export function createStorage(services) {
    const photoRepository = createPhotoRepository(services);
    const recordRepository = createRecordRepository(services);

    return {
        draftRepository: createDraftRepository(services),
        exportRepository: createExportRepository(services),
        openGuideIndex: createRecordIndex(
            services,
            'open-guide',
            OPEN_GUIDE_FORMAT,
        ),
        photoRepository,
        preferences: {
            profile: createPreference(services, 'profile', PROFILE_FORMAT),
            settings: createPreference(services, 'settings', SETTINGS_FORMAT),
        },
        recentRecordsIndex: createRecordIndex(
            services,
            'recent-records',
            RECENT_RECORDS_FORMAT,
        ),
        recordRecovery: createRecordRecovery(services, {
            photoRepository,
            recordRepository,
        }),
        recordRepository,
        reducedCopyRepository: createReducedCopyRepository(services, {
            photoRepository,
        }),
    };
}
