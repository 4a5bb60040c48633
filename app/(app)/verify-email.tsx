import { EmailVerification } from '@/components/account/EmailVerification';
import { goBack } from '@/components/ui';

export default function VerifyEmailScreen() {
  return <EmailVerification onVerified={goBack} />;
}
