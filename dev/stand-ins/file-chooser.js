/** Opens the browser's file chooser. Resolves with no files when canceled. */
export function chooseFiles({ accept, multiple = false }) {
    const input = Object.assign(document.createElement('input'), {
        type: 'file',
        accept,
        multiple,
    });

    return new Promise((resolve) => {
        input.addEventListener('change', () => resolve([...input.files]));
        input.addEventListener('cancel', () => resolve([]));
        input.click();
    });
}
