import { fetchProducts } from 'expo-iap';

export interface StoreOffer {
  displayPrice: string;
  /** Identifies the base plan on Google Play; null on the App Store. */
  offerToken: string | null;
}

export async function fetchStoreOffer(productId: string): Promise<StoreOffer> {
  const products = await fetchProducts({ skus: [productId], type: 'subs' });
  const product = products?.at(0);
  // The stores omit an unknown product without an error.
  if (product === undefined) throw new Error(`The store has no subscription "${productId}"`);

  // A Google Play trial or introductory offer has further phases, and its price is not monthly.
  const basePlan = product.subscriptionOffers?.find(
    (offer) => offer.pricingPhasesAndroid?.pricingPhaseList.length === 1,
  );
  return {
    displayPrice: basePlan?.displayPrice ?? product.displayPrice,
    offerToken: basePlan?.offerTokenAndroid ?? null,
  };
}
