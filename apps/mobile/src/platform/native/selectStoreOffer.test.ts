import { buildAppStoreProduct, buildGooglePlayProduct } from '../../../test/fakeIapLibrary.ts';
import { selectStoreOffer } from './selectStoreOffer.ts';

test.each([
  ['App Store', true, buildAppStoreProduct, '1 week', null],
  ['App Store', false, buildAppStoreProduct, null, null],
  ['Google Play', true, buildGooglePlayProduct, '1 week', 'trial'],
  ['Google Play', false, buildGooglePlayProduct, null, 'base'],
])(
  'selects the %s offer when isTrialAllowed is %s',
  (_store, isTrialAllowed, buildProduct, trialLength, offerToken) => {
    expect(selectStoreOffer(buildProduct('monthly'), isTrialAllowed)).toEqual({
      displayPrice: '€9.99',
      trialLength,
      offerToken,
    });
  },
);

test.each([{ paymentMode: 'pay-up-front' }, { type: 'promotional' }])(
  'does not call an App Store offer with %j a trial',
  (offerFields) => {
    expect(
      selectStoreOffer(buildAppStoreProduct('monthly', offerFields), true).trialLength,
    ).toBeNull();
  },
);

test('selects the base plan instead of a discounted Google Play offer', () => {
  const product = buildGooglePlayProduct('monthly', [
    { priceAmountMicros: '990000', billingPeriod: 'P1M' },
  ]);

  expect(selectStoreOffer(product, true)).toMatchObject({ offerToken: 'base', trialLength: null });
});

test.each([
  ['P14D', '14 days'],
  ['P1M', '1 month'],
  ['P1W3D', '1 week 3 days'],
])('formats the Google Play trial period %s as %s', (billingPeriod, expected) => {
  const product = buildGooglePlayProduct('monthly', [{ priceAmountMicros: '0', billingPeriod }]);

  expect(selectStoreOffer(product, true).trialLength).toBe(expected);
});

test('returns null for a Google Play product without offers', () => {
  expect(selectStoreOffer({ platform: 'android', subscriptionOffers: [] }, true)).toBeNull();
});
