// A browser announces the alert and status roles itself.
export function useAnnouncement() {}
