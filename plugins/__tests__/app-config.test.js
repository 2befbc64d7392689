function loadConfig(variant) {
    jest.replaceProperty(process, 'env', {
        ...process.env,
        APP_VARIANT: variant,
    });
    jest.resetModules();

    return require('../../app.config');
}

afterEach(() => jest.restoreAllMocks());

test.each([
    [undefined, 'Scenekeep', 'app.scenekeep'],
    ['release', 'Scenekeep', 'app.scenekeep'],
    ['development', 'Scenekeep Dev', 'app.scenekeep.dev'],
])('APP_VARIANT %p builds %s as %s', (variant, name, applicationId) => {
    expect(loadConfig(variant)).toMatchObject({
        android: { package: applicationId },
        ios: { bundleIdentifier: applicationId },
        name,
    });
});

test('throws for an unknown APP_VARIANT', () => {
    expect(() => loadConfig('dev')).toThrow(
        'Expected APP_VARIANT "development" or "release", got "dev"',
    );
});
