/** The accounting and tax programs that there are exports for. */
export const PROGRAM_NAMES = { bgl: 'BGL', class: 'Class', sharesight: 'Sharesight', koinly: 'Koinly' };
export const PROGRAMS = Object.keys(PROGRAM_NAMES);
