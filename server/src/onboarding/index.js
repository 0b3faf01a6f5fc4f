export const onboardingArea = { name: 'onboarding', setup: () => ({}) };
