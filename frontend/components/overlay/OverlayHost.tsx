import { type ReactNode, useId, useLayoutEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import ConfirmDialog from './ConfirmDialog';
import { registerOverlayHost, useOverlayStore } from './overlayStore';
import Toast from './Toast';

type Props = {
  children: ReactNode;
};

/** A sibling before the children, so that its effect runs before those of nested hosts. */
function HostRegistration({ hostId }: { hostId: string }) {
  useLayoutEffect(() => registerOverlayHost(hostId), [hostId]);
  return null;
}

/** Draws toasts and dialogs. A native modal covers the app's root, so each sheet has a host too. */
export default function OverlayHost({ children }: Props) {
  const hostId = useId();
  const { hostIds, toast, confirmation } = useOverlayStore();
  const isTopmost = hostIds.at(-1) === hostId;

  return (
    <View style={styles.fill}>
      <HostRegistration hostId={hostId} />
      <View
        style={styles.fill}
        collapsable={false}
        aria-hidden={isTopmost && confirmation !== undefined}
      >
        {children}
      </View>
      {isTopmost && toast && <Toast toast={toast} />}
      {isTopmost && confirmation && <ConfirmDialog confirmation={confirmation} />}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
