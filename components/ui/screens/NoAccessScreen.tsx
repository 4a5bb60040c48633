import { StackScreen } from './StackScreen';
import { NoAccessState } from '../states/NoAccessState';

export function NoAccessScreen({ title }: { title: string }) {
  return (
    <StackScreen title={title}>
      <NoAccessState />
    </StackScreen>
  );
}
