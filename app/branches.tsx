import { BranchesPage } from '@/components/branches/BranchesPage';

export default function BranchesRoute() {
  return <BranchesPage back />;
}
