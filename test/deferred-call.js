function deferCalls(object, methodName, { isOnce }) {
    const method = object[methodName];
    let resumeCalls;
    const resumption = new Promise((resolve) => {
        resumeCalls = resolve;
    });

    object[methodName] = async (...args) => {
        if (isOnce) {
            object[methodName] = method;
        }

        await resumption;

        return method(...args);
    };

    return resumeCalls;
}

/** Defers the next call of object[methodName] until the result is called. */
export function deferNextCall(object, methodName) {
    return deferCalls(object, methodName, { isOnce: true });
}

/** Defers every call of object[methodName] until the result is called. */
export function deferAllCalls(object, methodName) {
    return deferCalls(object, methodName, { isOnce: false });
}
