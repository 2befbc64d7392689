import { profileSchema } from '../domain/profile';
import { settingsSchema } from '../domain/settings';
import { createExportRepository } from './export-repository';
import { createPhotoRepository } from './photo-repository';
import { createPreferenceRepository } from './preference-repository';
import { createRecordRecovery } from './record-recovery';
import { createRecordRepository } from './record-repository';
import { createReducedCopyRepository } from './reduced-copy-repository';

export function createStorage(services) {
    const photoRepository = createPhotoRepository(services);
    const recordRepository = createRecordRepository(services);

    return {
        exportRepository: createExportRepository(services),
        photoRepository,
        profileRepository: createPreferenceRepository(
            services,
            'profile',
            profileSchema,
        ),
        recordRecovery: createRecordRecovery(services, {
            photoRepository,
            recordRepository,
        }),
        recordRepository,
        reducedCopyRepository: createReducedCopyRepository(services, {
            photoRepository,
        }),
        settingsRepository: createPreferenceRepository(
            services,
            'settings',
            settingsSchema,
        ),
    };
}
