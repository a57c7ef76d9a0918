// A page cannot tell whether a screen reader is running.
export const isScreenReaderOn = async () => false;

// A browser announces text by its role, when it appears or changes.
export const announce = () => {};

export const ANNOUNCED = {role: 'alert'};
