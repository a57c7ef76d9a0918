// A phone has no page to reload.

export const askBeforeReload = () => {};

export const keepForReload = () => {};

export const takeKept = () => null;
