import {
  createContext,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
  useContext,
  useEffect,
  useId,
  useMemo,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

interface OverlayStack {
  /** The open overlays of one host, topmost last. */
  overlayIds: string[];
  setOverlayIds: Dispatch<SetStateAction<string[]>>;
}

const OverlayStackContext = createContext<OverlayStack | null>(null);

/** Hides covered content from screen readers. `aria-modal` hides only siblings, and only on iOS. */
function Layer({ isCovered, children }: { isCovered: boolean; children: ReactNode }) {
  return (
    <View
      collapsable={false}
      accessibilityElementsHidden={isCovered}
      importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
      style={styles.layer}
    >
      {children}
    </View>
  );
}

/** Draws each `Overlay` among its descendants above `children`. */
export function OverlayHost({ children }: { children: ReactNode }) {
  const [overlayIds, setOverlayIds] = useState<string[]>([]);
  const stack = useMemo(() => ({ overlayIds, setOverlayIds }), [overlayIds]);

  return (
    <OverlayStackContext value={stack}>
      <Portal.Host>
        <Layer isCovered={overlayIds.length > 0}>{children}</Layer>
      </Portal.Host>
    </OverlayStackContext>
  );
}

/** The portal of a sheet or a dialog. A screen reader reaches only the topmost one. */
export function Overlay({ children }: { children: ReactNode }) {
  const stack = useContext(OverlayStackContext);
  if (!stack) throw new Error('Overlay requires an OverlayHost ancestor.');
  const { overlayIds, setOverlayIds } = stack;
  const id = useId();

  useEffect(() => {
    setOverlayIds((ids) => [...ids, id]);
    return () => setOverlayIds((ids) => ids.filter((otherId) => otherId !== id));
  }, [id, setOverlayIds]);

  return (
    <Portal>
      <Layer isCovered={overlayIds.slice(0, -1).includes(id)}>{children}</Layer>
    </Portal>
  );
}

const styles = StyleSheet.create({
  layer: { flex: 1 },
});
