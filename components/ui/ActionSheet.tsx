import { ScrollView } from 'react-native';

import { useIsOnline } from '@/hooks/useIsOnline';

import { filterActions, isActionDisabled, type OptionalAction } from './Action';
import { BottomSheet } from './BottomSheet';
import { ListRow } from './ListRow';

interface ActionSheetProps {
  title: string;
  actions: OptionalAction[];
  onClose: () => void;
}

export function ActionSheet({ title, actions, onClose }: ActionSheetProps) {
  const isOnline = useIsOnline();

  return (
    <BottomSheet title={title} onClose={onClose}>
      <ScrollView>
        {filterActions(actions).map((action) => (
          <ListRow
            key={action.label}
            title={action.label}
            icon={action.icon}
            tone={action.isDestructive ? 'danger' : 'info'}
            titleColor={action.isDestructive ? 'danger' : 'text'}
            trailing={null}
            isDisabled={isActionDisabled(action, isOnline)}
            onPress={() => {
              onClose();
              action.onPress();
            }}
          />
        ))}
      </ScrollView>
    </BottomSheet>
  );
}
