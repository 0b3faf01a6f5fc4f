const randomDigit = () => Math.floor(Math.random() * 16).toString(16);

/**
 * Names a request before it is sent, so that sending it again after a lost answer cannot move money twice.
 * It has to be unique, not secret, and Hermes has no crypto.
 */
export const newId = () => 'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, randomDigit);
