import { createFakePhone } from '../../../test/fakes/phone';
import { addStorageErrors } from '../storage-calls';

const { fileStorage, imageResizer, keyValueStorage } = createFakePhone();

const METHODS = Object.entries({ fileStorage, imageResizer, keyValueStorage })
    .flatMap(([serviceName, service]) =>
        Object.keys(service).map((methodName) => [serviceName, methodName]),
    )
    .filter(([, methodName]) => methodName !== 'getUri');

function callRejectingMethod(serviceName, methodName, cause) {
    const phone = createFakePhone();

    phone[serviceName][methodName] = () => Promise.reject(cause);

    return addStorageErrors(phone)[serviceName][methodName]();
}

test.each(METHODS)(
    '%s.%s rejects with a storage error that keeps its cause',
    async (serviceName, methodName) => {
        const cause = new Error('EIO');
        const isRead = /^(compute|exists|get|list|read)/.test(methodName);

        const call = callRejectingMethod(serviceName, methodName, cause);

        await expect(call).rejects.toMatchObject({
            name: isRead ? 'StorageReadError' : 'StorageWriteError',
            cause,
        });
    },
);

test('a TypeError is not classified as a failed write', async () => {
    const defect = new TypeError('undefined is not a function');

    const call = callRejectingMethod('fileStorage', 'writeBytes', defect);

    await expect(call).rejects.toBe(defect);
});

test('a failed read is retried', async () => {
    const phone = createFakePhone();

    phone.disk.keyValues.set('settings', '{}');
    jest.spyOn(phone.keyValueStorage, 'getItem').mockRejectedValueOnce(
        new Error('EIO'),
    );

    const json =
        await addStorageErrors(phone).keyValueStorage.getItem('settings');

    expect(json).toBe('{}');
});
