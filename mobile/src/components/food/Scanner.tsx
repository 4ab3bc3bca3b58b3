import { useQuery } from '@tanstack/react-query';
import { CameraView } from 'expo-camera';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { prepareScanner } from '../../services/device/scanner';
import { colors, radius } from '../../theme/tokens';
import { PermissionGate } from '../permissions/PermissionGate';
import { Unloaded } from '../ui/Unloaded';

type Props = { onScanned: (code: string, symbology: string) => void };

export function Scanner({ onScanned }: Props): ReactElement {
  const ready = useQuery({
    queryKey: ['scanner'],
    queryFn: () => prepareScanner().then(() => true),
    staleTime: Infinity,
  });
  if (!ready.data) return <Unloaded query={ready} />;
  return (
    <PermissionGate name="camera">
      <CameraView
        style={styles.view}
        barcodeScannerSettings={{ barcodeTypes: ['ean13', 'ean8', 'upc_a', 'upc_e'] }}
        onBarcodeScanned={({ data, type }) => onScanned(data, type)}
      />
    </PermissionGate>
  );
}

const styles = StyleSheet.create({
  view: { minHeight: 220, borderRadius: radius.card, overflow: 'hidden', backgroundColor: colors.text },
});
