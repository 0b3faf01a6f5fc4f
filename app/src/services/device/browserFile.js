/** A browser's File, in the form that the phone's pickers give. */
export const uploadable = file => ({ name: file.name, size: file.size, formPart: file, discard() {} });
