import { withData } from './withData.ts';
import { grantOperator } from '../services/accounts/operators.ts';

export async function adminGrant(email: string): Promise<void> {
  await withData((runtime) => runtime.write((ctx) => grantOperator(ctx, email)));
  console.log(`${email} is now an operator.`);
}
