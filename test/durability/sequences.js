import * as fc from 'fast-check';
import { OperationalError } from '../../lib/domain/errors';
import { createDisk } from '../fakes/disk';
import {
    resetKeys,
    rollBackKey,
    truncateCopy,
    truncateKey,
} from '../fakes/disk-damage';
import { createFakePhone } from '../fakes/phone';
import { FAULT_TYPES, injectStorageFault } from '../fakes/storage-faults';
import { launchStore } from '../launch-store';
import { COMMAND_NAMES, runCommand } from './commands';
import { createModel } from './model';

const DAMAGE_FUNCTIONS = { resetKeys, rollBackKey, truncateCopy, truncateKey };

const commandArbitrary = fc.record({
    name: fc.constantFrom(...COMMAND_NAMES),
    targetIndex: fc.nat(5),
});

const launchArbitrary = fc.record({
    commands: fc.array(commandArbitrary, { minLength: 3, maxLength: 8 }),
    // A callIndex above the launch's call count means no fault.
    fault: fc.record({
        type: fc.constantFrom(...FAULT_TYPES),
        callIndex: fc.nat(40),
    }),
    // Applied after the launch ends.
    damageName: fc.constantFrom(null, ...Object.keys(DAMAGE_FUNCTIONS)),
});

export const sequenceArbitrary = fc.array(launchArbitrary, {
    minLength: 1,
    maxLength: 3,
});

/** Resolves with true when the fault occurred. */
async function runLaunch(
    { commands, fault },
    { disk, model, untouchedRecord },
) {
    const phone = createFakePhone(disk);
    const faultOutcome = injectStorageFault(phone, fault);
    const app = await launchStore(phone);

    for (const command of commands) {
        const records = Object.values(app.getState().records).filter(
            ({ id }) => id !== untouchedRecord.id,
        );

        try {
            if (!faultOutcome.isProcessTerminated) {
                await runCommand(command, {
                    app,
                    faultOutcome,
                    model,
                    records,
                });
            }
        } catch (error) {
            if (!(
                faultOutcome.hasOccurred && error instanceof OperationalError
            )) {
                throw error;
            }
        }
    }

    await app.actions.flushWrites();
    faultOutcome.isProcessTerminated = true;
    disk.isFull = false;

    return faultOutcome.hasOccurred;
}

/** Damages every value in the same way. Only a reset reaches the drafts. */
async function damageDisk(damageName, { disk, model }) {
    model.allowRecentValues();

    if (damageName === 'resetKeys') {
        await model.trackRemoval('draft ', () => resetKeys(disk));
    }

    [...disk.keyValues.keys()]
        .filter((key) => !key.startsWith('draft:'))
        .forEach((key) => DAMAGE_FUNCTIONS[damageName](disk, key));
}

/** Resolves with the disk, the model, and the state after one more launch. */
export async function runSequence(launches) {
    const disk = createDisk();
    const { addRecord } = await launchStore(createFakePhone(disk));
    const untouchedRecord = await addRecord({
        steps: ['plate'],
        notes: 'Wet road',
    });
    const context = { disk, model: createModel(), untouchedRecord };
    let hasUnrepairedDamage = false;

    for (const launch of launches) {
        const hasFaultOccurred = await runLaunch(launch, context);

        if (!hasFaultOccurred) {
            hasUnrepairedDamage = false;
            context.model.markReplicated();
        }

        // Damage to both replicas of a value is not recoverable.
        if (launch.damageName !== null && !hasUnrepairedDamage) {
            hasUnrepairedDamage = true;
            await damageDisk(launch.damageName, context);
        }
    }

    const { getState } = await launchStore(createFakePhone(disk));

    return { ...context, state: getState() };
}
