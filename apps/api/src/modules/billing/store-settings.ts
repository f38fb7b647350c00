/** The settings of the app stores' server APIs. */
export const storeVariables = {};
