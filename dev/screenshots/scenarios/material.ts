import { PRODUCTS } from '../../demo/content/products';
import type { ScenarioContext } from '../scenario';

export async function runScenario({
  app,
  t,
  firestore,
  getDemoCompany,
  signIn,
  signInToEmptyCompany,
  capture,
}: ScenarioContext): Promise<void> {
  const { disinfectant, glassCleaner, handSoap, stripper } = PRODUCTS;
  const goBack = (): Promise<void> => app.pressButton(t('common.back'));
  const addProduct = (name: string): Promise<void> =>
    app.pressButton(t('common.increase', { name }));

  await signIn('elif');
  await app.openTab(t('common.tabs.material'));
  await addProduct(disinfectant.name);
  await addProduct(disinfectant.name);
  await addProduct(glassCleaner.name);
  await app.page
    .getByRole('button', { name: `${handSoap.name}, ${handSoap.unit}` })
    .locator('img')
    .waitFor({ state: 'attached' });
  await capture('catalogue');
  await app.fillField(t('material.search'), 'xyz');
  await capture('no-match');
  await app.fillField(t('material.search'), 'reiniger');
  await capture('search');

  await app.pressText(stripper.name);
  await capture('product');
  await app.pressButton(t('material.product.add'));
  await capture('product-in-order');
  await app.pressButton(t('material.sheets.safetySheetPath'));
  await app.page.locator('canvas').first().waitFor();
  await capture('safety-sheet');
  await goBack();

  await app.pressButton(t('material.review.open', { quantity: 4 }));
  await capture('review');
  await app.pressButton(new RegExp(`^${t('material.review.site')}`));
  await capture('delivery-site');
  await app.page.getByRole('radio').first().click();
  await app.pressButton(t('material.review.discard'));
  await capture('discard');
  await app.pressButton(t('common.cancel'));

  const { companyId } = await getDemoCompany();
  const products = firestore
    .collection('products')
    .where('companyId', '==', companyId);
  for (const product of (
    await products.where('name', '==', stripper.name).get()
  ).docs) {
    await product.ref.delete();
  }
  await app.waitForText(t('material.product.discontinued'));
  await capture('review-discontinued');
  await app.pressButton(t('material.review.remove', { name: stripper.name }));
  await app.pressButton(t('material.review.send'));
  await app.waitForText(t('material.orders.statuses.approved'));
  await capture('orders');
  await app.scrollBy(600);
  await capture('orders-decided');
  await goBack();

  await app.pressButton(t('common.clearSearch'));
  await app.pressText(t('material.howWeWork.title'));
  await capture('how-we-work');
  await app.scrollBy(700);
  await capture('mopping-steps');

  await signInToEmptyCompany('elif');
  await app.goOffline();
  await app.openTab(t('common.tabs.material'));
  await app.waitForText(t('common.offline.title'));
  await capture('offline');
  await app.goOnline();
  await app.waitForText(t('material.empty.title'));
  await capture('empty');
  await app.pressButton(t('material.orders.title'));
  await app.waitForText(t('material.orders.emptyTitle'));
  await capture('orders-empty');
  await goBack();
  await app.pressText(t('material.howWeWork.title'));
  await capture('how-we-work-empty');
}
