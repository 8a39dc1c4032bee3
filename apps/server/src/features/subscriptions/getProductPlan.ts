import { planSchema, PRODUCT_ID_BY_PLAN, type Plan } from '@coached/domain/entitlement';
import { ApiError } from '../../http/ApiError.ts';

export function getProductPlan(productId: string): Plan {
  const plan = planSchema.options.find((option) => PRODUCT_ID_BY_PLAN[option] === productId);
  if (plan === undefined) {
    throw new ApiError('invalid_purchase', `productId ${productId} is not the product of a plan`);
  }
  return plan;
}
