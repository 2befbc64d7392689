import { deferNextCall } from '../../test/deferred-call';
import {
    pressButtons,
    renderFirstCaptureStep,
    renderRecordDetail,
    saveForm,
} from '../../test/render-app';

test('announces each new prompt', async () => {
    const phone = await renderFirstCaptureStep();

    expect(phone.screenReader.announce.mock.calls.flat()).toEqual([
        'Is anyone hurt?',
        'Are you in a safe place?',
        'Photograph the whole scene',
    ]);
});

test('announces a saved photo', async () => {
    const phone = await renderFirstCaptureStep();

    await pressButtons('Take photo');

    expect(phone.screenReader.announce).toHaveBeenLastCalledWith('Photo saved');
});

test('announces a failed photo', async () => {
    const phone = await renderFirstCaptureStep();

    phone.disk.isFull = true;
    await pressButtons('Take photo');

    expect(phone.screenReader.announce).toHaveBeenLastCalledWith(
        'Photo not saved — free some space',
    );
});

test('announces a validation error with its field', async () => {
    const phone = await renderRecordDetail();

    await saveForm('Add a witness', { Phone: '1' });

    expect(phone.screenReader.announce).toHaveBeenLastCalledWith(
        'Phone: Use at least 3 characters.',
    );
});

test('announces build progress', async () => {
    const phone = await renderRecordDetail({ steps: ['damage'] });

    deferNextCall(phone.keyValueStorage, 'setItem');
    await pressButtons('Preview report');

    expect(phone.screenReader.announce.mock.calls.flat()).toEqual([
        'Building your report',
        expect.stringMatching(/^\d+ percent$/),
    ]);
});
