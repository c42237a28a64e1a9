/// <reference types="expo/types" />

/** Metro resolves this call to the files under app/. */
export const routeContext = require.context('../../app');
