import { RegisterCompanyScreen } from '@/components/companies/RegisterCompanyScreen';

export default function NewCompanyScreen() {
  return <RegisterCompanyScreen />;
}
