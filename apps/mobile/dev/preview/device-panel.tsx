import { usePathname } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { Chip, Row, Section, Sheet, Touchable } from '../../src/ui';
import type { SimulatedDevice } from '../simulated-device';
import { DEVICE_CONTROLS } from './device-controls';

const HANDLE_STYLE = {
  position: 'absolute',
  top: '45%',
  right: 0,
  width: 12,
  height: 56,
  borderTopLeftRadius: 8,
  borderBottomLeftRadius: 8,
  backgroundColor: '#7C5CD6',
} as const;

/** The default sample is a verse, for which the halal scanner could only ask for a retake. */
function useLabelSample(device: SimulatedDevice): void {
  const isHalalScreen = usePathname().startsWith('/halal');
  useEffect(() => {
    if (!isHalalScreen || device.getState().samplePhotoId !== null) return;
    device.setState({ samplePhotoId: 'pork-gelatin-label' });
    return () => device.setState({ samplePhotoId: null });
  }, [device, isHalalScreen]);
}

/** A handle at the screen's edge that opens the controls of the simulated device. */
export function DevicePanel({ device }: { device: SimulatedDevice }): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const state = useStore(device);
  useLabelSample(device);

  if (!isOpen)
    return (
      <Touchable
        aria-label="Simulated device"
        onPress={() => setIsOpen(true)}
        style={HANDLE_STYLE}
      />
    );
  return (
    <Sheet title="Simulated device" onClose={() => setIsOpen(false)}>
      {DEVICE_CONTROLS.map(({ title, key, options }) => (
        <Section key={key} title={title}>
          <Row gap="xs" wraps>
            {Object.entries(options).map(([label, value]) => (
              <Chip
                key={label}
                label={label}
                isSelected={JSON.stringify(state[key]) === JSON.stringify(value)}
                onPress={() => device.setState({ [key]: value })}
              />
            ))}
          </Row>
        </Section>
      ))}
    </Sheet>
  );
}
