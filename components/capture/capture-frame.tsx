import { observer } from 'mobx-react';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StatusBar } from 'expo-status-bar';
import { useAppState } from '../../state/context';
import { size, space } from '../../styles/theme';
import { ShieldOnClose } from '../controls/shields';
import { Layer } from '../layout/layer';
import { BagButton } from './bag-button';
import { CaptureOverlay } from './capture-overlay';

interface CaptureFrameProps {
  /** Whether the bag shows before a capture has begun. */
  offersBag: boolean;
  onType(): void;
  children: ReactNode;
}

/** A screen with the capture overlay over it, and over that the bag, which must not be remounted under a finger. */
export const CaptureFrame = observer(function CaptureFrame({ offersBag, onType, children }: CaptureFrameProps) {
  const { capture, review } = useAppState();
  const bottom = useSafeAreaInsets().bottom + space.md;
  return (
    <View role="main" style={styles.frame}>
      <StatusBar style={capture.isOpen ? 'light' : 'dark'} />
      <Layer isCovered={capture.isOpen}>{children}</Layer>
      {capture.isOpen && <CaptureOverlay onType={onType} />}
      {capture.isOpen && <ShieldOnClose area={offersBag ? { bottom: bottom + size.bag } : undefined} />}
      {(offersBag || capture.isOpen) && !review.form && (
        <View style={[styles.bag, { bottom }]}>
          <BagButton />
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  frame: { flex: 1 },
  bag: { position: 'absolute', alignSelf: 'center' },
});
