/** For a failure that costs the person nothing and that they cannot act on. Every other one is shown. */
export const logFailure = (doing) => (error) => console.warn(`${doing} failed.`, error);
