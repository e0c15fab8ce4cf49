import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { EmptyState } from '../ui/EmptyState';
import { Key } from '../ui/Key';
import { radius, space, themed } from '../ui/theme';

/** What the phone's camera and the browser's have in common. */
export interface CameraViewProps {
  /** Called for every frame that was read, with no codes when none is in view. */
  onFrame: (codes: string[]) => void;
}

const TROUBLES = {
  denied: ['The camera is blocked', "This app isn't allowed to use the camera to read barcodes."],
  none: ['No camera was found', 'A Bluetooth scanner works without one.'],
  failed: ["The camera isn't working", 'Another app may be using it.'],
};

export type Trouble = keyof typeof TROUBLES;

interface TroubleProps {
  trouble: Trouble;
  /** Where the camera is allowed on this platform. */
  settings?: string;
  children: ReactNode;
}

export function CameraTrouble({
  trouble,
  settings = 'the settings',
  children,
}: TroubleProps): ReactElement {
  const [title, reason] = TROUBLES[trouble];
  const advice = trouble === 'denied' ? `Allow it in ${settings}, or type` : 'You can also type';
  return (
    <EmptyState
      icon="camera-off-outline"
      title={title}
      text={`${reason} ${advice} the code below.`}
    >
      {children}
    </EmptyState>
  );
}

interface Props {
  /** Given where the camera has a torch. */
  torch?: { on: boolean; toggle: () => void };
  /** The camera's picture. */
  children?: ReactNode;
}

export function Viewfinder({ torch, children }: Props): ReactElement {
  const styles = useStyles();
  const { height } = useWindowDimensions();
  return (
    <View style={[styles.window, { height: height * 0.34 }]}>
      <View accessible role="img" aria-label="Camera view" style={StyleSheet.absoluteFill}>
        {children}
      </View>
      <View style={styles.target}>
        <View style={[styles.bracket, styles.left]} />
        <View style={[styles.bracket, styles.right]} />
      </View>
      {torch && (
        <Key
          label="Torch"
          icon={torch.on ? 'flashlight' : 'flashlight-off'}
          shape="icon"
          selected={torch.on}
          onPress={torch.toggle}
          style={styles.torch}
        />
      )}
    </View>
  );
}

const useStyles = themed(colors => ({
  window: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.md,
    backgroundColor: colors.displayEdge,
  },
  target: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    width: '72%',
    height: '52%',
    pointerEvents: 'none',
    borderRadius: radius.md,
    // Dims the picture around the target, so that the brackets show on a white label.
    boxShadow: `0 0 0 400px ${colors.backdrop}`,
  },
  bracket: { width: space.xl, borderWidth: 4, borderColor: colors.glow },
  left: { borderRightWidth: 0, borderTopLeftRadius: radius.md, borderBottomLeftRadius: radius.md },
  right: {
    borderLeftWidth: 0,
    borderTopRightRadius: radius.md,
    borderBottomRightRadius: radius.md,
  },
  torch: { position: 'absolute', right: space.sm, bottom: space.sm },
}));
