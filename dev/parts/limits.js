// Benchmarks drive the sandbox from one address, and often as one user.
export const settings = () => ({ BROLGA_REQUESTS_PER_MINUTE: '1000000' });
