import { reportError } from '../report-error';

const error = new TypeError('record is undefined');

beforeEach(() => {
    jest.spyOn(console, 'error').mockImplementation(() => {});
});

afterEach(() => {
    jest.restoreAllMocks();
});

test('a development build logs the error', () => {
    reportError(error);

    expect(console.error).toHaveBeenCalledWith(error);
});

test('a release build logs nothing', () => {
    jest.replaceProperty(globalThis, '__DEV__', false);

    reportError(error);

    expect(console.error).not.toHaveBeenCalled();
});
