// On a device the app is the only writer, so there is never a foreign value to see or to report.
export const peek = () => undefined;

export const watch = () => {};
