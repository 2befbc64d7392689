export function chooseZip(app, buffer) {
    return app.chooseFiles(/^(Open a saved copy|Choose a file)/, {
        name: 'copy.zip',
        mimeType: 'application/zip',
        buffer,
    });
}
