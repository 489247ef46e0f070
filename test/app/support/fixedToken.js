// Has no imports, so that the build checks can put it in a bundle and find it there.
export const FIXED_TOKEN_PREFIX = 'fixed-test-token-';
