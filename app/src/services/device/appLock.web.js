// On desktop, the computer's own lock screen does this job.
export const appLock = { isAvailable: async () => false };
