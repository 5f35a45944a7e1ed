import { expect, test } from './support/fixtures';
import { getOrderCard, getVisibleText } from './support/locators';

test.describe('on a device set to Spanish', () => {
  test.use({ locale: 'es-ES' });

  test('a retailer signs in and accepts an order in Spanish', async ({
    backend,
    page,
  }) => {
    const store = await backend.createStore({ currency: 'EUR' });
    await page.goto('/sign-in');
    await page
      .getByRole('textbox', { name: 'Correo' })
      .fill(store.retailer.email);
    await page
      .getByLabel('Contraseña', { exact: true })
      .fill(store.retailer.password);
    await page.getByRole('button', { name: 'Iniciar sesión' }).click();
    await page.getByRole('tab', { name: /^Pedidos/ }).click();

    await backend.placeOrder(store);
    const order = getOrderCard(page, '1001').filter({ visible: true }).last();
    await expect(order).toContainText('8,40 €');
    await order.getByRole('button', { name: /^Aceptar/ }).click();

    await expect(page.getByText('Pedido #1001 aceptado')).toBeVisible();
  });

  test('a refusal from the server is in Spanish', async ({ store, page }) => {
    await page.goto('/sign-in');
    await page
      .getByRole('textbox', { name: 'Correo' })
      .fill(store.retailer.email);
    await page
      .getByLabel('Contraseña', { exact: true })
      .fill('incorrect password');

    await page.getByRole('button', { name: 'Iniciar sesión' }).click();

    await expect(
      page.getByText('Correo o contraseña incorrectos'),
    ).toBeVisible();
  });
});

test('the language chosen in Help applies at once to the screens behind it', async ({
  store,
  openApp,
}) => {
  const page = await openApp(store.retailer, 'retailer');
  await page.getByRole('button', { name: 'Help' }).click();

  await page.getByText('Español').click();
  await page.getByRole('button', { name: 'Atrás' }).click();

  await expect(page.getByText('Ingresos de hoy')).toBeVisible();
  await expect(getVisibleText(page, '0,00 US$')).toBeVisible();
  await expect(getVisibleText(page, 'Abierta todo el día')).toBeVisible();
});

test('the chosen language survives a restart', async ({ store, openApp }) => {
  const page = await openApp(store.picker, 'picker', '/help');
  await page.getByText('Español').click();

  await page.reload();

  await expect(page.getByRole('heading', { name: 'Ayuda' })).toBeVisible();
});
