import { useState } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { layout } from '../../components/layout.styles';
import { Notice } from '../../components/Notice';
import { StackScreen } from '../../components/StackScreen';
import { BILLING_NOTICES, useProducts, usePurchases } from '../../hooks/usePurchases';
import { showToast } from '../../redux/slices/noticesSlice';
import { useAppDispatch, useAppSelector } from '../../redux/store';
import { listPurchasableProducts } from '../../rules/pro';
import {
  describeEntitlement,
  describePurchaseAction,
  describeRenewalTerms,
  PRO_FEATURE_REASONS,
} from '../../rules/proText';
import type { Plan } from '../../types/billing';
import type { ScreenProps } from '../../types/navigation';
import { PlanOption } from './PlanOption';
import { ProBenefits } from './ProBenefits';

function ProductsStatus({ products, hasFailed, reloadProducts }: ReturnType<typeof useProducts>) {
  if (hasFailed) {
    return (
      <Notice
        tone="error"
        message="Couldn’t load the prices. Check your connection."
        action={{ label: 'Try again', onPress: reloadProducts }}
      />
    );
  }
  if (!products) {
    return (
      <Card>
        <ActivityIndicator aria-hidden />
        <AppText color="muted" centered>
          Loading prices…
        </AppText>
      </Card>
    );
  }
  return products.length === 0 ? <Notice {...BILLING_NOTICES.unavailable} /> : null;
}

export function PaywallScreen({ navigation, route }: ScreenProps<'Paywall'>) {
  const { feature } = route.params;
  const dispatch = useAppDispatch();
  const entitlement = useAppSelector(state => state.entitlement);
  const productsState = useProducts();
  const [selectedPlan, setSelectedPlan] = useState<Plan>('yearly');
  const { pendingOperation, notice, startPurchase, startRestore } = usePurchases(() => {
    dispatch(showToast({ message: BILLING_NOTICES.unlocked.message }));
    // The user may have left during a slow purchase.
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  });

  const products = listPurchasableProducts(productsState.products ?? [], entitlement);
  const selectedProduct = products.find(({ plan }) => plan === selectedPlan) ?? products[0];

  return (
    <StackScreen
      title="Daystripe Pro"
      headerContent={
        <AppText variant="bodyStrong" color="onPrimary">
          {feature ? PRO_FEATURE_REASONS[feature] : 'Do more with the time you track.'}
        </AppText>
      }
      footer={
        selectedProduct && (
          <>
            {notice && <Notice {...notice} />}
            <AppText variant="footnote" color="muted" centered>
              {describeRenewalTerms(selectedProduct)}
            </AppText>
            <View>
              <Button
                label={describePurchaseAction(selectedProduct)}
                isBusy={pendingOperation === 'purchase'}
                onPress={() => startPurchase(selectedProduct.id)}
              />
              <Button
                label="Restore purchases"
                variant="link"
                isBusy={pendingOperation === 'restore'}
                onPress={startRestore}
              />
            </View>
          </>
        )
      }
    >
      {entitlement.isPro && (
        <Notice tone="success" message={`You have Pro. ${describeEntitlement(entitlement)}.`} />
      )}
      <ProductsStatus {...productsState} />
      {selectedProduct && (
        <View role="radiogroup" aria-label="Plan" style={layout.stack}>
          {products.map(product => (
            <PlanOption
              key={product.id}
              product={product}
              isSelected={product === selectedProduct}
              disabled={pendingOperation !== null}
              onPress={() => setSelectedPlan(product.plan)}
            />
          ))}
        </View>
      )}
      <ProBenefits />
    </StackScreen>
  );
}
