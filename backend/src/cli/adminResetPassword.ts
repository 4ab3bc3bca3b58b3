import { withData } from './withData.ts';
import { issueResetCode } from '../services/accounts/passwords.ts';

export async function adminResetPassword(email: string): Promise<void> {
  const code = await withData((runtime) => runtime.write((ctx) => issueResetCode(ctx, email)));
  console.log(`The reset code for ${email} works once, within 24 hours:\n${code}`);
}
