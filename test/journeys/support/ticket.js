/** The label-and-value pair with this label, such as a line of the estimate. */
export const figure = (scope, label) => scope.getByRole('group', { name: label, exact: typeof label === 'string' });

export const sizeField = page => page.getByRole('textbox', { name: /^(Quantity|Amount|Contracts)/ });
export const confirmButton = page => page.getByRole('button', { name: /^Confirm/ });
export const orderStatus = page => page.getByRole('status', { name: 'Order status' });
export const shownText = (page, text) => page.getByText(text).filter({ visible: true });

export async function choose(page, field, option) {
  await page.getByRole('button', { name: `${field}:` }).click();
  await page.getByRole('dialog').getByRole('radio', { name: option }).click();
}
