/** The six-digit code in the latest mail to an address. */
export async function mailedCode(brolga, email) {
  await brolga.settle();
  const [latest] = await brolga.mail(email);
  return latest.text.match(/\b\d{6}\b/)[0];
}
