/** Importing package.json would bundle all of it. A test keeps the two versions equal. */
export const APP_VERSION = '1.0.0';
