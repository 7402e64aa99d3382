import type { ReactElement } from 'react';
import { Button } from '@/src/components/ui/Button';
import { MessageView } from '@/src/components/ui/MessageView';
import { useAppNavigation } from '@/src/hooks/useAppNavigation';

export function MapFallback({ onDismiss }: { onDismiss?(): void }): ReactElement {
  const navigation = useAppNavigation();
  return (
    <MessageView
      icon="map-outline"
      title="The map isn’t available"
      message="The List tab has the same events, with search and directions."
    >
      <Button
        label="Open the list"
        icon="list"
        onPress={() => navigation.navigate('Tabs', { screen: 'List' })}
      />
      {onDismiss && <Button variant="text" label="Show the map anyway" onPress={onDismiss} />}
    </MessageView>
  );
}
