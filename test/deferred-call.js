/** Defers the next call of object[methodName] until the result is called. */
export function deferNextCall(object, methodName) {
    const method = object[methodName];
    let resumeCall;
    const resumption = new Promise((resolve) => {
        resumeCall = resolve;
    });

    object[methodName] = async (...args) => {
        object[methodName] = method;
        await resumption;

        return method(...args);
    };

    return resumeCall;
}
