/** A phone keeps an app's files until it is uninstalled, so there is nothing to ask. */
export const keepStorage = () => {};
