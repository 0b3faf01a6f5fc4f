/** Such as C0000123-1. The `part` is a confirmation's version, or names one of the order's fills. */
export const confirmationNumber = (orderNumber, part) => `C${orderNumber.padStart(7, '0')}-${part}`;
