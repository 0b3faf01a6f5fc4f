/** Gives the browser a fingerprint reader, and a function that says whether it recognises the user. */
export async function addAuthenticator(page) {
  const devtools = await page.context().newCDPSession(page);
  await devtools.send('WebAuthn.enable');
  const { authenticatorId } = await devtools.send('WebAuthn.addVirtualAuthenticator', {
    options: {
      protocol: 'ctap2',
      transport: 'internal',
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
    },
  });
  return isUserVerified => devtools.send('WebAuthn.setUserVerified', { authenticatorId, isUserVerified });
}
